import pg from 'pg';
import { Packet, type Answer, type Question, type Statement } from './packet.ts';

// The driver exports this, and its type declarations leave it out.
const { prepareValue } = (pg as typeof pg & { utils: DriverUtils }).utils;

interface DriverUtils {
  prepareValue: (value: unknown) => Question['values'][number];
}

/** A way to the database: a transaction, or the owning login's pool. */
export interface Line {
  ask(statement: Statement, values?: readonly unknown[]): Promise<Answer>;
}

/** One that is not kept travels alone: it may be slow, and those before it should not wait for it. */
function packetLength(unsent: Question[]): number {
  const firstUnkept = unsent.findIndex(({ statement }) => !statement.name);
  return firstUnkept < 0 ? unsent.length : Math.max(firstUnkept, 1);
}

/** Keeps the order of what it is asked, and sends the kept statements of one tick in one packet. */
export function lineOn(client: pg.ClientBase): Line {
  const unsent: Question[] = [];
  let isBusy = false;

  function send(): void {
    const questions = unsent.splice(0, packetLength(unsent));
    isBusy = questions.length > 0;
    if (isBusy) client.query(new Packet(client, questions, send));
  }

  return {
    ask: (statement, given = []) =>
      new Promise((resolve, reject) => {
        const values = given.map((value) => prepareValue(value));
        unsent.push({ statement, values, resolve, reject });
        if (!isBusy) process.nextTick(send);
        isBusy = true;
      }),
  };
}

export function lineOnPool(pool: pg.Pool): Line {
  return {
    async ask(statement, values) {
      const client = await pool.connect();
      try {
        const answer = await lineOn(client).ask(statement, values);
        client.release();
        return answer;
      } catch (error) {
        client.release(error as Error);
        throw error;
      }
    },
  };
}
