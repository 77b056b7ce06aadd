/** Something that the operator can mend. Its message is all that they need to see. */
export class Problem extends Error {}

export function exitOnProblem(error: unknown): never {
  if (!(error instanceof Problem)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** A failed connection to a name with several addresses has only a code. */
function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : message || String(code);
}

export function asProblem(what: string): (error: unknown) => never {
  return (error) => {
    throw new Problem(`${what}: ${reasonOf(error)}`);
  };
}

export const databaseProblem = asProblem('The database at DATABASE_URL cannot be used');
