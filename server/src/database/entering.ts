// How every action starts: find the business, take the key, give up the owning login's rights.
import { businessKind, type Business } from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { asJson } from './json.ts';
import { prepared, type Connected, type Prepared } from './prepared.ts';
import type { Scope } from './tx.ts';

interface Wanted {
  value: string;
  key?: string;
  role: string;
}

export interface Entered {
  business: Business;
  isRepeat: boolean;
}

function entering(by: 'id' | 'phoneNumber', withKey: boolean): Prepared<Wanted, Entered> {
  return prepared<Wanted, Entered>(`enter by ${by}${withKey ? ' and key' : ''}`, (_db, param) => {
    const takeKey = (): RawBuilder<unknown> => sql`, taken as (
      insert into write_keys (business_id, key) select id, ${param('key')} from found
      on conflict do nothing returning key)`;
    return sql<Entered>`
      with found as (select * from businesses where ${sql.ref(by)} = ${param('value')})
      ${withKey ? takeKey() : sql``}
      select ${asJson(businessKind.fields)} as business,
        ${withKey ? sql`not exists (table taken)` : sql`false`} as is_repeat,
        set_config('app.business_id', id::text, true) || set_config('role', ${param('role')}, true)
      from found`;
  });
}

const byId = { plain: entering('id', false), withKey: entering('id', true) };
const byNumber = { plain: entering('phoneNumber', false), withKey: entering('phoneNumber', true) };

/** Answers with no row for an unknown business. */
export function enterBusiness(on: Connected, scope: Scope, role: string): Promise<Entered[]> {
  const { key } = scope;
  const [by, value] =
    'businessId' in scope ? [byId, scope.businessId] : [byNumber, scope.businessNumber];
  return (key === undefined ? by.plain : by.withKey)(on, { value, key, role });
}
