// A quick development server that is killed at the worst moment: the carrier has taken a text with
// the word below, and its answer is not yet recorded.
import { readSettings, startDevServer } from '@sbm/dev';

await startDevServer(readSettings(process.env), (options) => ({
  ...options,
  pace: { gap: 0, timeout: 1500, backoff: [20, 40, 80] },
  messaging: {
    ...options.messaging,
    async sendMessage(to, from, body, sendOptions) {
      const answer = await options.messaging.sendMessage(to, from, body, sendOptions);
      if (body.includes('Fatal')) process.kill(process.pid, 'SIGKILL');
      return answer;
    },
  },
}));
