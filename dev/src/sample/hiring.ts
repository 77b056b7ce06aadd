import { foldText, type Business } from '@sbm/contract';
import { Refusal } from '@sbm/server';
import type { Tx } from '@sbm/server/database/tx.ts';
import type { Actor } from '@sbm/server/http/handler.ts';
import { invite, redeemInvite } from '@sbm/server/team/invites.ts';
import { members } from '@sbm/server/team/members.ts';
import type { SampleTools } from './week.ts';

/** That member or, if they are not on the team, its first owner. */
export async function actAs(tx: Tx, memberId?: string): Promise<Actor> {
  const team = await members.select(tx).orderBy('createdAt').execute();
  const member =
    team.find(({ id }) => id === memberId) ?? team.find(({ role }) => role === 'owner');
  if (!member) throw new Error('The business has no owner');
  return { ...member, doneAt: tx.now };
}

export function slug(name: string, separator: string): string {
  return (
    foldText(name)
      .slice(0, 40)
      .match(/[a-z\d]+/g) ?? ['team']
  ).join(separator);
}

/** A person belongs to one business, so two businesses of one name need different addresses. */
export async function mailDomain({ pool }: SampleTools, { id, name }: Business): Promise<string> {
  const label = slug(name, '-');
  const { rowCount } = await pool.query(
    'select from members where business_id <> $1 and email like $2 limit 1',
    [id, `%@${label}.example`],
  );
  return rowCount ? `${label}-${id.slice(0, 6)}.example` : `${label}.example`;
}

/**
 * The owner invites someone, who accepts at once. They can then sign in like anyone else.
 * Their spent invite code is not mailed, since it would only bury the codes that work.
 */
export async function hire(
  tx: Tx,
  { login }: SampleTools,
  { id, name, domain }: { id?: string; name: string; domain: string },
): Promise<'hired' | 'already_member' | 'team_limit'> {
  const email = `${slug(name, '.')}@${domain}`;
  try {
    const details = { id, name, email, role: 'member' as const };
    const invited = await invite(tx, await actAs(tx), details, () => Promise.resolve());
    await redeemInvite(tx, invited.id, login.identify(email).sub);
    return 'hired';
  } catch (error) {
    const code = error instanceof Refusal && error.body.code;
    if (code === 'already_member' || code === 'team_limit') return code;
    throw error;
  }
}
