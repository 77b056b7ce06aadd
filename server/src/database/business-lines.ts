import type { Line } from './line.ts';
import { keptStatement } from './packet.ts';

const switchBusiness = keptStatement(`select set_config('app.business_id', $1, true)`);

/** An action's only way into its transaction. */
export interface BusinessLines {
  /** Whatever is asked on this line runs as that business, whoever asked before. */
  lineOf(businessId: string): Line;
  /** A query that came later would run with the owning login's rights, or in another's transaction. */
  close(): void;
}

/** `current` is the business that the transaction is in now, where that is known. */
export function businessLines(line: Line, current: string | undefined): BusinessLines {
  let isOpen = true;
  return {
    lineOf: (businessId) => ({
      ask(statement, values) {
        if (!isOpen) return Promise.reject(new Error('The transaction has ended'));
        // If this fails, so does all that follows it.
        if (current !== businessId) line.ask(switchBusiness, [businessId]).catch(() => undefined);
        current = businessId;
        return line.ask(statement, values);
      },
    }),
    close() {
      isOpen = false;
    },
  };
}
