import type { Entity } from '@sbm/contract';
import { sql } from 'kysely';
import type { EntityTable } from '../database/entity-table.ts';
import type { Tables } from '../database/tables.ts';
import type { Reaction } from '../database/tx.ts';

export const NAME_AND_NUMBER = { contactName: 'name', contactPhone: 'phone' } as const;

/**
 * Some rows carry part of their contact, so that one event draws them. This is the reaction that
 * keeps those copies true. `columns` names each copy's source.
 */
export function copyFromContacts<Name extends keyof Tables, E extends Entity>(
  table: EntityTable<Name, E>,
  columns: Partial<Record<keyof Tables[Name], keyof Tables['contacts']>>,
): Reaction<string[]> {
  const sources = Object.entries(columns as Record<string, string>).map(
    ([copy, source]) =>
      [
        copy,
        sql`(select ${sql.ref(`contacts.${source}`)} from contacts where contacts.id = contact_id)`,
      ] as const,
  );
  const differs = sql.join(
    sources.map(([copy, source]) => sql`${sql.ref(copy)} <> ${source}`),
    sql` or `,
  );
  return (tx, contactIds) =>
    table.updateWhere(
      tx,
      () => sql`contact_id = any(${contactIds}) and (${differs})`,
      Object.fromEntries(sources) as never,
    );
}
