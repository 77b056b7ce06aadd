import type { Account } from '@sbm/contract';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { launch, ROUTER_FOLDER, settle } from './support/launch';
import {
  account,
  business,
  campaign,
  contact,
  conversation,
  invite,
  job,
  member,
  message,
  payment,
  savedReply,
  slotOffer,
} from './support/samples';

interface Visit {
  /** Words that prove that the screen drew its data. */
  shows: string | RegExp;
  /** Needed where the file's name is not its address. */
  url?: string;
  leadsTo?: string;
  as?: Account | null;
}

const visits: Record<string, Visit> = {
  index: { url: '/', leadsTo: '/inbox', shows: contact.name },
  '+not-found': { url: '/nowhere', shows: 'Page not found' },
  'sign-in': { as: null, shows: 'Send sign-in code' },
  'welcome/index': { as: { ...account, member: null, business: null }, shows: member.email },
  'welcome/number': {
    as: { ...account, business: { ...business, phoneNumber: null } },
    shows: 'Pick your number',
  },
  '(app)/inbox/index': { shows: contact.name },
  '(app)/inbox/[id]': { url: `/inbox/${conversation.id}`, shows: message.body },
  '(app)/schedule/index': { shows: job.service },
  '(app)/schedule/jobs/[id]': { url: `/schedule/jobs/${job.id}`, shows: job.notes },
  '(app)/schedule/docs/[id]': { url: `/schedule/docs/${job.id}`, shows: 'Team only' },
  '(app)/settings/checklists': { shows: '1 item: Shut off the water' },
  '(app)/schedule/promote/[id]': { url: `/schedule/promote/${job.id}`, shows: 'Book it as' },
  '(app)/schedule/offers/[id]': { url: `/schedule/offers/${slotOffer.id}`, shows: 'On offer' },
  '(app)/settings/data': { shows: 'Download everything' },
  '(app)/contacts/index': { shows: contact.name },
  '(app)/contacts/import': { shows: 'Choose a file' },
  '(app)/contacts/[id]': { url: `/contacts/${contact.id}`, shows: '12 Pecan Street' },
  '(app)/contacts/campaigns/index': { shows: campaign.template },
  '(app)/contacts/campaigns/new': { shows: 'Past customers' },
  '(app)/contacts/campaigns/[id]': {
    url: `/contacts/campaigns/${campaign.id}`,
    shows: 'Time left: about 2 minutes.',
  },
  '(app)/payments/index': {
    url: '/payments?view=received',
    leadsTo: '/payments',
    shows: 'Cash $50.00',
  },
  '(app)/payments/[id]': { url: `/payments/${payment.id}`, shows: `Recorded by ${member.name}` },
  '(app)/settings/billing': { shows: 'Not connected' },
  '(app)/settings/reviews': { shows: 'No invites go out until there is a review URL.' },
  '(app)/settings/index': { shows: member.name },
  '(app)/settings/business': { shows: 'Central Time (Chicago)' },
  '(app)/settings/business-hours': { shows: 'Always open' },
  '(app)/settings/calls': { shows: '(512) 555-0177' },
  '(app)/settings/team': { shows: invite.email },
  '(app)/settings/texting-hours': { shows: '12:00 PM – 8:00 PM' },
  '(app)/settings/reminders': { shows: 'The day before' },
  '(app)/settings/waiting': { shows: 'After 30 minutes' },
  '(app)/overview': { shows: '$1,250.00' },
  '(app)/settings/templates/index': { shows: 'Opt-out line' },
  '(app)/settings/templates/[name]': {
    url: '/settings/templates/optOutLine',
    shows: 'Reply STOP to opt out.',
  },
  '(app)/settings/saved-replies': { shows: savedReply.title },
  '(app)/settings/profile': { shows: member.email },
  '(app)/settings/notifications': { shows: 'Notifications are on' },
};

test('every route file has a visit', () => {
  const files = readdirSync(ROUTER_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!_layout)\.tsx?$/.test(file))
    .map((file) => file.replace(/\.tsx?$/, '').replaceAll('\\', '/'));
  expect(Object.keys(visits).sort()).toEqual(files.sort());
});

test('the browser’s globals are missing, as on a phone', () => {
  expect(
    ['document', 'location', 'localStorage', 'crypto', 'addEventListener'].filter(
      (name) => name in globalThis,
    ),
  ).toEqual([]);
});

test.each(Object.entries(visits))('%s draws its data', async (file, visit) => {
  const {
    as = account,
    url = `/${file.replace(/\(\w+\)\/|\/index$/g, '')}`,
    leadsTo = url,
  } = visit;
  const app = await launch(as, url);
  await screen.findByText(visit.shows);
  await settle();
  expect(screen.getByText(visit.shows)).toBeOnTheScreen();
  expect(app.getPathname()).toBe(leadsTo);
});
