import type { Entity, Kind, RefusalBody } from '@sbm/contract';

/** An answer of "no". Thrown inside an action, it rolls the transaction back. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    details: Pick<RefusalBody, 'field' | 'current'> & { cause?: unknown } = {},
  ) {
    const { cause, ...shown } = details;
    super(message, { cause });
    this.body = { code, message, ...shown };
  }
}

export function invalid(message: string, field?: string): Refusal {
  return new Refusal(400, 'invalid', message, { field });
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in to continue.');
}

export function ownersOnly(): Refusal {
  return new Refusal(403, 'owners_only', 'Only an owner can do this.');
}

/** Reads the same for what is missing and for what belongs to another business. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `This ${what} could not be found.`);
}

export function current(kind: Kind, entity: Entity): Pick<RefusalBody, 'current'> {
  return { current: { kind: kind.name, entity: { ...entity } } };
}

/** For the `catch` of work that has nothing left to do once its subject is gone. */
export function unlessDeleted(error: unknown): void {
  if (!(error instanceof Refusal && error.status === 404)) throw error;
}
