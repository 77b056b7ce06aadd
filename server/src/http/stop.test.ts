import { expect, test, vi } from 'vitest';
import { createLogger } from '../core/logger.ts';
import { createHttp } from './http.ts';

test('a stop answers the request under way, and does not wait for its client to hang up', async () => {
  const http = await createHttp(createLogger('silent'), { publicUrl: 'http://127.0.0.1' });
  const stopped = vi.fn();
  http.get('/', async () => {
    http.close(stopped);
    await vi.waitUntil(() => !http.server.listening, 20_000);
    return 'answered';
  });
  const answer = await fetch(await http.listen({ host: '127.0.0.1', port: 0 }));
  expect(await answer.text()).toBe('answered');
  await expect.poll(() => stopped).toHaveBeenCalled();
});
