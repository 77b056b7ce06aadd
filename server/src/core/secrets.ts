import { createHash, randomBytes, randomInt } from 'node:crypto';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** A code is good for one address, however it is spaced or capitalized. */
export function hashCode(email: string, code: string): string {
  return sha256(`${email} ${code.toUpperCase().replace(/[\s\p{Pd}\p{Cf}]/gu, '')}`);
}
