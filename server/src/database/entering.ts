// How every transaction starts: find the businesses, take the keys, give up the owning login's rights.
import { businessKind, type Business } from '@sbm/contract';
import { sql } from 'kysely';
import { asJson } from './json.ts';
import type { Line } from './line.ts';
import { listOf, prepared, type Prepared } from './prepared.ts';
import type { Scope } from './tx.ts';

interface Wanted {
  ids: (string | null)[];
  numbers: (string | null)[];
  keys: (string | undefined)[];
  role: string;
}

export interface Entered {
  business: Business;
  isRepeat: boolean;
}

const takeKeys = sql`, taken as (
  insert into write_keys (business_id, key) select id, key from found where key is not null
  on conflict do nothing returning business_id)`;

function entering(withKeys: boolean): Prepared<Wanted, Entered> {
  return prepared<Wanted, Entered>(
    (_db, param) => sql<Entered>`
      with found as (
        select business.*, key, place
        from unnest(${listOf(param('ids'), 'uuid')}, ${listOf(param('numbers'), 'text')}, ${listOf(param('keys'), 'text')})
          with ordinality as scope (id, number, key, place),
        lateral (
          select * from businesses where id = scope.id
          union all select * from businesses where phone_number = scope.number limit 1) business)
      ${withKeys ? takeKeys : sql``}
      select ${asJson(businessKind.fields)} as business,
        ${withKeys ? sql`key is not null and id not in (table taken)` : sql`false`} as is_repeat,
        set_config('app.business_id', id::text, true) || set_config('role', ${param('role')}, true)
      from found order by place`,
  );
}

const [enter, enterWithKeys] = [entering(false), entering(true)];

/** Answers in the order of the scopes, and with no row for an unknown business. */
export function enterBusinesses(line: Line, scopes: Scope[], role: string): Promise<Entered[]> {
  const keys = scopes.map(({ key }) => key);
  return (keys.some((key) => key !== undefined) ? enterWithKeys : enter)(line, {
    ids: scopes.map((scope) => ('businessId' in scope ? scope.businessId : null)),
    numbers: scopes.map((scope) => ('businessNumber' in scope ? scope.businessNumber : null)),
    keys,
    role,
  });
}
