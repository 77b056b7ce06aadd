import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartProblem } from './problem.ts';

/** `setting` names the variable that chooses the port. */
export function explainPortError(error: unknown, setting: string): string | undefined {
  const { syscall, code, port } = error as NodeJS.ErrnoException & { port?: number };
  if (syscall !== 'listen') return undefined;
  if (code === 'EADDRINUSE')
    return `Port ${port} is taken. Stop the program that uses it, or set ${setting} to a free port.`;
  if (code === 'EACCES')
    return `Port ${port} needs an administrator's rights. Set ${setting} to a port above 1023.`;
  return undefined;
}

/** Tries both meanings of "localhost", where a browser could otherwise reach another program. */
export async function refuseIfTaken(port: number, setting: string): Promise<void> {
  for (const host of ['127.0.0.1', '::1']) {
    const probe = createServer((socket) => socket.destroy()).listen(port, host);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    } catch (error) {
      const problem = explainPortError(error, setting);
      if (problem) throw new StartProblem(problem);
    }
  }
}
