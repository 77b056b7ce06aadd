import { sql, type Selectable } from 'kysely';
import { randomCode } from '../core/secrets.ts';
import { isOneOf } from '../database/entity-table.ts';
import type { Owned, Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';

declare module '../database/tables.ts' {
  interface Tables {
    links: Owned & {
      token: string;
      page: string;
      subjectId: string;
      contactId: string | null;
      expiresAt: string | null;
    };
  }
}

export type Link = Selectable<Tables['links']>;

export type NewLink = Pick<Link, 'page' | 'subjectId'> &
  Partial<Pick<Link, 'contactId' | 'expiresAt'>>;

// 130 bits, and no punctuation that a phone would leave out of the link.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
export const TOKEN_LENGTH = 22;

export function linkUrl(publicUrl: string, { page, token }: Pick<Link, 'page' | 'token'>): string {
  return `${publicUrl}/c/${page}/${token}`;
}

/** Answers with their addresses, in order. */
export async function createLinks(tx: Tx, wanted: NewLink[]): Promise<string[]> {
  const links = wanted.map((link) => ({ ...link, token: randomCode(ALPHABET, TOKEN_LENGTH) }));
  if (links.length > 0) await tx.db.insertInto('links').values(links).execute();
  return links.map((link) => linkUrl(tx.publicUrl, link));
}

export async function createLink(tx: Tx, link: NewLink): Promise<string> {
  return (await createLinks(tx, [link])).join();
}

/** Ends these contacts' links to one kind of page, and answers with the ids of what they showed. */
export async function endLinks(
  tx: Tx,
  page: string,
  contactIds: string[],
  onlySubjectIds?: string[],
): Promise<string[]> {
  const ended = await tx.db
    .updateTable('links')
    .set({ expiresAt: tx.now })
    .where((eb) => eb.and({ page, expiresAt: null }))
    .where(isOneOf('contactId', contactIds))
    .where(onlySubjectIds ? isOneOf('subjectId', onlySubjectIds)() : sql.lit(true))
    .returning('subjectId')
    .execute();
  return ended.map(({ subjectId }) => subjectId);
}
