import pg from 'pg';

function sqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return sqlState(error) === '40P01';
}

export function isLockTimeout(error: unknown): boolean {
  return sqlState(error) === '55P03';
}

export function isDuplicate(error: unknown): boolean {
  return sqlState(error) === '23505' || sqlState(error) === '42710';
}

export function isMissingReference(error: unknown): boolean {
  return sqlState(error) === '23503';
}

export function isBadValue(error: unknown): boolean {
  return sqlState(error)?.startsWith('22') ?? false;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
