/** Why nothing can start, and what to do about it, in one line. */
export class StartProblem extends Error {}
