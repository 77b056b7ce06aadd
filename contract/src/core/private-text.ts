const PRIVATE = [
  // Whatever is quoted, except the names of the database's own parts.
  /"(?<!\b(?:relation|constraint|column|table) (?:"\w+)?")[^]*"/g,
  /\bhttps?:\/\/\S+/g,
  /[^\s@<>]{1,64}@[^\s@<>]+/g,
  // Tokens, keys and providers' ids.
  /(?<![\w-])(?=[\w-]*\d|(?:[\w-]*?[A-Z]){6})[\w-]{16,}/g,
  // Phone numbers and codes.
  /[+(]?\d(?:[ ()-]{0,2}\d){5,}/g,
];

const MAX_LENGTH = 2000;

/** An error's message can quote what it was given. This leaves only the words around that. */
export function maskPrivate(message: string): string {
  return PRIVATE.reduce(
    (masked, pattern) => masked.replace(pattern, '[hidden]').slice(0, MAX_LENGTH),
    message,
  );
}
