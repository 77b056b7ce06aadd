import type { SampleWeek } from './week.ts';

const SPARE_AREA_CODES = ['737', '830', '254'];

/**
 * A number kept for fiction that the business has not met, and the same one whenever it is asked
 * for that person. Those below 555-0120 are left for people to text from.
 */
export async function phoneOf({ business, tools }: SampleWeek, person: string): Promise<string> {
  const candidates = [business.phoneNumber?.slice(2, 5), ...SPARE_AREA_CODES]
    .flatMap((area) => Array.from({ length: 60 }, (_, index) => `+1${area}5550${120 + index}`))
    .filter((phone) => phone !== business.phoneNumber);
  const { rows } = await tools.pool.query<{ phone: string }>(
    `insert into dev.sample_phones
     select $1::uuid, $2, free.phone from unnest($3::text[]) with ordinality as free (phone, position)
     where free.phone not in (
       select phone from contacts where business_id = $1
       union select phone from dev.sample_phones where business_id = $1)
     order by position limit 1
     on conflict (business_id, person) do update set person = excluded.person
     returning phone`,
    [business.id, person, candidates],
  );
  if (!rows[0]) throw new Error('Every sample number is in use');
  return rows[0].phone;
}
