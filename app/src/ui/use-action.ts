import { useRef, useState } from 'react';
import { messageOf } from './states';

export interface Action<Name> {
  /** Runs one piece of work at a time, and tells whether it succeeded. */
  run: (name: Name, work: () => Promise<unknown>) => Promise<boolean>;
  running: Name | undefined;
  failure: string | undefined;
}

/** For buttons whose failure stays beside them until the next try. */
export function useAction<Name extends string>(): Action<Name> {
  const [running, setRunning] = useState<Name>();
  const [failure, setFailure] = useState<string>();
  const isTaken = useRef(false);

  async function run(name: Name, work: () => Promise<unknown>): Promise<boolean> {
    if (isTaken.current) return false;
    isTaken.current = true;
    setRunning(name);
    setFailure(undefined);
    try {
      await work();
      return true;
    } catch (error) {
      setFailure(messageOf(error));
      return false;
    } finally {
      isTaken.current = false;
      setRunning(undefined);
    }
  }

  return { run, running, failure };
}
