import type { LoggedError } from '@sbm/server';

/** A line of the log. */
export interface Failure {
  level: number;
  msg: string;
  err?: LoggedError;
  reqId?: string;
  route?: string;
  task?: string;
  businessId?: string;
}
