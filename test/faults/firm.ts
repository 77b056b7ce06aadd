import { addTime, DAY, HOUR, type Period } from '@sbm/contract';
import { createTeam, newEmail, signIn, type Team } from '../support/team.ts';
import { PEOPLE } from './people.ts';
import { Phone } from './phone.ts';
import { TIME_ZONE, type Weather } from './weather.ts';

/** The other people become leads when they first write. */
const CONTACTS = 16;
export const TAGS = ['North', 'East', 'South', 'West'] as const;

const MARKS = /Firm#\d+#/g;

/** One business of the run, with an owner's phone and a member's. */
export class Firm {
  readonly phones: [owner: Phone, member: Phone];
  /** The links in the texts that its customers got, newest last. */
  readonly links: Record<string, string[]> = {};
  /** What its phones were told of other businesses. */
  readonly leaks = new Set<string>();
  private readonly firstSlot: string;
  private slots = 0;

  /** `mark` stands in every name and text of this business, and of no other. */
  constructor(
    readonly mark: string,
    readonly team: Team,
    weather: Weather,
  ) {
    const newPhone = (): Phone => new Phone(team.owner.url, weather, (text) => this.overhear(text));
    this.phones = [newPhone(), newPhone()];
    this.firstSlot = addTime(weather.now().toISOString(), 3 * DAY);
  }

  get id(): string {
    return this.team.business.id;
  }

  get number(): string {
    return this.team.business.phoneNumber as string;
  }

  /** Staff book each time only once, so two jobs can share one only through an offer. */
  nextSlot(): Period {
    const start = addTime(this.firstSlot, this.slots++ * HOUR);
    return { start, end: addTime(start, HOUR) };
  }

  /** The day of the schedule that is being filled. */
  busyDay(): { from: string; to: string } {
    const from = addTime(this.firstSlot, Math.floor(this.slots / 24) * DAY);
    return { from: addTime(from, -6 * HOUR), to: addTime(from, DAY) };
  }

  keepLink(body: string): void {
    const [link, page] = /http\S+\/c\/(\w+)\/\w+/.exec(body) ?? [];
    if (link && page) (this.links[page] ??= []).push(link);
  }

  private overhear(text: string): void {
    for (const mark of text.match(MARKS) ?? []) if (mark !== this.mark) this.leaks.add(mark);
  }
}

export async function foundFirm(url: string, weather: Weather, index: number): Promise<Firm> {
  const mark = `Firm#${index}#`;
  const profile = { name: mark, ownerName: mark, timeZone: TIME_ZONE };
  const team = await createTeam({ url, hasFakeLogin: true }, profile);
  for (const [at, phone] of PEOPLE.slice(0, CONTACTS).entries()) {
    const tags = TAGS.filter((_, tag) => tag === at % TAGS.length);
    await team.owner.call('createContact', { name: `Pat ${mark}`, phone, tags });
  }
  return new Firm(mark, team, weather);
}

export async function handOutPhones(firm: Firm): Promise<void> {
  const { owner } = firm.team;
  const invite = await owner.call('createInvite', { email: newEmail(), name: firm.mark });
  const member = await signIn({ url: owner.url, hasFakeLogin: true }, invite.email);
  await member.call('acceptInvite', { inviteId: invite.id });

  await firm.phones[0].signIn((await owner.call('getAccount')).email);
  await firm.phones[1].signIn(invite.email);
  for (const phone of firm.phones) {
    phone.show('listConversations', {});
    phone.show('listContacts', {});
    phone.show('listCampaigns', {});
    phone.show('listJobs', firm.busyDay());
    phone.show('listPaymentRequests', { outstanding: true });
    phone.show('listPayments', {});
  }
}
