/** Every business has the same people as customers, so a text could go astray between them. */
export const PEOPLE = Array.from({ length: 24 }, (_, index) => `+1512${4_000_000 + index}`);

/** These few change their minds all the time, so that a STOP often meets a waiting text. */
export const FICKLE = PEOPLE.slice(0, 4);
