// Sets businesses up through the API and `/dev` alone, so it works on any development server.
import { randomInt, randomUUID } from 'node:crypto';
import type { Business, Conversation, Member, Message, Page, RouteInput } from '@sbm/contract';
import type { Mail } from '@sbm/server';
import { Client } from './client.ts';

const AREA_CODES = [
  '512',
  '737',
  '214',
  '713',
  '210',
  '817',
  '303',
  '415',
  '206',
  '404',
  '602',
  '615',
];

export function newEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

let customers = randomInt(1_000_000);

/** A valid number that no other test in this process uses. */
export function newPhone(): string {
  return `+1512${3_000_000 + customers++}`;
}

export async function mailedCode(url: string, email: string): Promise<string> {
  const { items } = await new Client(url).dev<Page<Mail>>(`/mail?to=${encodeURIComponent(email)}`);
  const code = /^\w+$/m.exec(items.at(-1)?.text ?? '')?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}

export interface Site {
  url: string;
  hasFakeLogin?: boolean;
}

export async function signIn({ url, hasFakeLogin }: Site, email = newEmail()): Promise<Client> {
  const visitor = new Client(url);
  if (!hasFakeLogin) await visitor.call('requestSignInCode', { email });
  const code = hasFakeLogin ? 'any' : await mailedCode(url, email);
  return new Client(url, (await visitor.call('signIn', { email, code })).token);
}

export type Teammate = Client & { member: Member };

async function asTeammate(client: Client): Promise<Teammate> {
  return Object.assign(client, { member: (await client.call('getAccount')).member as Member });
}

async function claimAnyNumber(owner: Client): Promise<Business> {
  const areaCode = AREA_CODES[randomInt(AREA_CODES.length)] as string;
  for (const phoneNumber of (await owner.call('searchNumbers', { areaCode })).items) {
    const { status, body } = await owner.attempt('claimNumber', { phoneNumber });
    if (status === 200) return body;
  }
  throw new Error(`No number could be claimed in ${areaCode}`);
}

export class Team {
  constructor(
    readonly business: Business,
    readonly owner: Teammate,
  ) {}

  async addMember(details: Partial<RouteInput<'createInvite'>> = {}): Promise<Teammate> {
    const { url } = this.owner;
    const { email } = await this.owner.call('createInvite', {
      email: newEmail(),
      name: 'Luis Ortega',
      ...details,
    });
    const { token } = await new Client(url).call('signIn', {
      email,
      code: await mailedCode(url, email),
    });
    return asTeammate(new Client(url, token));
  }

  /** A customer texts the business. */
  async text(from: string, body: string, report: object = {}): Promise<void> {
    await this.owner.dev('/texts', {
      id: `SM${randomUUID()}`,
      from,
      to: this.business.phoneNumber,
      body,
      ...report,
    });
  }

  async conversationWith(phone: string): Promise<Conversation> {
    const { items } = await this.owner.call('listConversations', { q: phone });
    if (!items[0]) throw new Error(`There is no conversation with ${phone}`);
    return items[0];
  }

  /** A text from a number that the business does not know. */
  async newLead(body = 'Need a quote for AC repair', phone = newPhone()): Promise<Conversation> {
    await this.text(phone, body);
    return this.conversationWith(phone);
  }

  /** Oldest first. */
  async thread({ id }: { id: string }): Promise<Message[]> {
    return (
      await this.owner.call('listMessages', { conversationId: id, limit: 200 })
    ).items.reverse();
  }
}

export async function createTeam(
  site: Site,
  profile: Partial<RouteInput<'createBusiness'>> = {},
): Promise<Team> {
  const owner = await signIn(site);
  await owner.call('createBusiness', {
    name: 'Hill Country Plumbing',
    industry: 'plumbing',
    timeZone: 'America/Chicago',
    ownerName: 'Dana Whitfield',
    ...profile,
  });
  return new Team(await claimAnyNumber(owner), await asTeammate(owner));
}
