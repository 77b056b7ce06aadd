import { messageKind, MINUTE, type DocOp, type Job, type LiveDoc } from '@sbm/contract';
import { withDeadline } from '../../app/src/sync/pacing.ts';
import { toRead } from '../../app/src/sync/reads.ts';
import { selectAll, selectEntity } from '../../app/src/sync/views.ts';
import type { Carrier } from './carrier.ts';
import type { Dice } from './dice.ts';
import { exchange } from './exchange.ts';
import { TAGS, type Firm } from './firm.ts';
import { FICKLE, PEOPLE } from './people.ts';
import type { Phone } from './phone.ts';
import type { Provider } from './provider.ts';
import type { Weather } from './weather.ts';

export interface Scene {
  weather: Weather;
  dice: Dice;
  firm: Firm;
  phone: Phone;
  carrier: Carrier;
  provider: Provider;
  /** The business's mark and the operation's number, which no other operation writes. */
  words: string;
}

/** One thing that a person does. Undefined if there is nothing yet to do it to. */
type Operation = (scene: Scene) => Promise<unknown> | undefined;

function textIn({ dice, firm, carrier }: Scene, body: string, people = PEOPLE): Promise<void> {
  return carrier.receive({ from: dice.pick(people) as string, to: firm.number, body });
}

/** Makes operations on one of the things that a person sees. */
function on<Item>(choices: (scene: Scene) => Item[]) {
  return (act: (item: Item, scene: Scene) => Promise<unknown> | undefined): Operation =>
    (scene) => {
      const item = scene.dice.pick(choices(scene));
      return item === undefined ? undefined : act(item, scene);
    };
}

const jobsThatAre =
  (status: Job['status']) =>
  ({ phone }: Scene): Job[] =>
    phone
      .sees('listJobs')
      .filter((job) => job.status === status)
      .slice(-3);

const onConversation = on(({ phone }) => phone.sees('listConversations'));
const onContact = on(({ phone }) => phone.sees('listContacts'));
const onCampaign = on(({ phone }) => phone.sees('listCampaigns').slice(0, 1));
const onJob = on(jobsThatAre('scheduled'));
const onCancelledJob = on(jobsThatAre('cancelled'));
const onRequest = on(({ phone }) => phone.sees('listPaymentRequests').slice(0, 3));
const onFailedText = on(({ phone }) =>
  selectAll(phone.app.store.getState(), messageKind, []).filter(
    ({ status }) => status === 'failed',
  ),
);
const onCardPayment = on(({ phone }) =>
  phone
    .sees('listPayments')
    .filter(({ method }) => method === 'card')
    .slice(0, 3),
);
const onPayLink = on(({ firm }) => firm.links.pay?.slice(-3) ?? []);

/** Presses a page's button, and answers with where that leads. If it fails, the customer gives up. */
async function tap({ weather }: Scene, url: string): Promise<string> {
  const answer = await exchange(weather, { url, method: 'POST' }).catch(() => undefined);
  return answer?.location ?? '';
}

function docEdit({ dice, words }: Scene, doc?: LiveDoc): DocOp {
  const add = {
    op: 'add',
    block: { id: words.replace(/\W/g, '-'), kind: 'item', text: words },
  } as const;
  const block = dice.pick(doc?.content.blocks ?? []);
  if (!block) return add;
  return dice.pick<DocOp>([
    add,
    { op: 'check', blockId: block.id, checked: !block.checked },
    { op: 'edit', base: { ...block, kind: 'item' }, text: words },
    { op: 'move', blockId: block.id, afterId: null },
    { op: 'remove', blockId: block.id, baseText: block.text },
  ]);
}

const LISTS = [
  'listConversations',
  'listContacts',
  'listCampaigns',
  'listPaymentRequests',
  'listPayments',
] as const;

const amount = (dice: Dice): number => 100 + dice.below(20_000);

/** Each with its weight among all operations. */
const operations: Record<string, [weight: number, Operation]> = {
  'a customer texts': [120, (scene) => textIn(scene, scene.words)],
  'a customer texts STOP': [3, (scene) => textIn(scene, 'STOP', FICKLE)],
  'a customer texts START': [5, (scene) => textIn(scene, 'START', FICKLE)],
  'a customer texts YES': [6, (scene) => textIn(scene, 'Yes')],
  'customers race for a slot': [
    2,
    (scene) => {
      const links = scene.firm.links.slot?.slice(-3);
      return links && Promise.all(links.map((link) => tap(scene, link)));
    },
  ],
  'a customer pays': [
    5,
    onPayLink(async (link, scene) => {
      const [, id] = (await tap(scene, link)).split('/checkout/');
      if (id) await scene.provider.pay(id, scene.dice.oneIn(8) ? 'failed' : 'paid');
    }),
  ],
  'open a thread': [
    10,
    onConversation(async ({ id: conversationId, lastInboundId: messageId }, { phone }) => {
      phone.show('listMessages', { conversationId });
      if (messageId) await phone.write('markRead', { conversationId, messageId });
    }),
  ],
  'look something up': [3, ({ dice, phone }) => phone.call(dice.pick(LISTS), { limit: 5 })],
  'send a text': [
    20,
    onConversation(({ id }, { phone, words }) =>
      phone.write('sendMessage', { conversationId: id, body: words }),
    ),
  ],
  'retry a text': [
    1,
    onFailedText(({ id }, { phone }) => phone.write('retryMessage', { messageId: id })),
  ],
  'close a conversation': [
    6,
    onConversation(({ id }, { phone }) =>
      phone.write('updateConversation', { conversationId: id, status: 'closed' }),
    ),
  ],
  'rename a contact': [
    1,
    onContact(({ id }, { phone, words }) =>
      phone.write('updateContact', { contactId: id, name: `Pat ${words}` }),
    ),
  ],
  'send a campaign': [
    1,
    ({ dice, phone, words }) =>
      phone.call('createCampaign', { template: words, tags: [dice.pick(TAGS)] }),
  ],
  'stop a campaign': [
    1,
    onCampaign(({ id }, { phone }) => phone.call('stopCampaign', { campaignId: id })),
  ],
  'book a job': [
    4,
    onContact(({ id }, { dice, firm, phone, words }) => {
      const assigneeId = dice.pick([phone.app.memberId(), null]);
      phone.show('listJobs', firm.busyDay());
      return phone.call('createJob', {
        contactId: id,
        service: words,
        assigneeId,
        ...firm.nextSlot(),
      });
    }),
  ],
  'cancel a job': [
    2,
    onJob(({ id }, { phone }) => phone.write('updateJob', { jobId: id, status: 'cancelled' })),
  ],
  'offer a slot': [
    2,
    onCancelledJob(({ id }, { dice, phone, words }) =>
      phone.call('createCampaign', {
        kind: 'slot_promo',
        jobId: id,
        template: `${words}: {slot_time} is free`,
        tags: [dice.pick(TAGS)],
      }),
    ),
  ],
  'edit a doc': [
    14,
    onJob(({ id: jobId }, scene) => {
      const { phone } = scene;
      phone.show('getLiveDoc', { jobId });
      const doc = selectEntity(phone.app.store.getState(), toRead('getLiveDoc', { jobId })) as
        LiveDoc | undefined;
      return phone.write('editLiveDoc', {
        jobId,
        baseVersion: doc?.version ?? 0,
        ops: [docEdit(scene, doc)],
      });
    }),
  ],
  'request a payment': [
    4,
    onContact(({ id }, { dice, phone, words }) =>
      phone.write('requestPayment', {
        contactId: id,
        amountCents: amount(dice),
        description: words,
      }),
    ),
  ],
  'cancel a request': [
    1,
    onRequest(({ id }, { phone }) => phone.call('cancelPaymentRequest', { requestId: id })),
  ],
  'record cash': [
    1,
    onRequest(({ id, contactId, amountCents }, { phone }) =>
      phone.write('recordPayment', {
        contactId: contactId as string,
        requestId: id,
        amountCents,
        method: 'cash',
      }),
    ),
  ],
  refund: [
    1,
    onCardPayment(({ id, amountCents }, { dice, firm }) =>
      firm.phones[0].call('refundPayment', {
        paymentId: id,
        amountCents: 1 + dice.below(amountCents),
      }),
    ),
  ],
  'refund at the provider': [
    1,
    onCardPayment(({ id, amountCents }, { dice, provider }) =>
      Promise.resolve(provider.refund(id, 1 + dice.below(amountCents))),
    ),
  ],
};

export const OPERATION_NAMES = Object.keys(operations);

const lots = Object.entries(operations).flatMap(([name, [weight, operation]]) =>
  Array.from({ length: weight }, () => ({ name, operation })),
);

/** Does one operation that is possible now, and answers with its name. */
export async function operate(scene: Scene): Promise<string> {
  const lot = scene.dice.pick(lots);
  const doing = lot?.operation(scene);
  if (!lot || !doing) return operate(scene);
  await withDeadline(3 * MINUTE, doing).catch((error) => {
    throw new Error(`${scene.words} (${lot.name}): ${error}`);
  });
  await scene.phone.discardRefused();
  return lot.name;
}
