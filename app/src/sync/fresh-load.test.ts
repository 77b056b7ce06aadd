import { randomUUID } from 'node:crypto';
import { DAY, inboxFilter, routes } from '@sbm/contract';
import { createTeam, mailedCode, newEmail, newPhone, signIn, startTestServer } from '@sbm/test';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { toRead } from './reads';
import { TestDevice } from './test-device';
import { selectBusiness, selectEntity } from './views';

const server = await startTestServer();

async function createWorld() {
  const team = await createTeam(server, { reviewUrl: 'https://example.com/review' });
  const luis = await team.addMember({ role: 'owner' });
  const invite = await luis.call('createInvite', { email: newEmail(), name: 'Priya' });
  const lead = await team.newLead();
  const thread = { conversationId: lead.id };
  await team.owner.call('updateConversation', { ...thread, assigneeId: luis.member.id });
  return { team, owner: team.owner, luis, invite, lead, thread };
}

const CHANGES_NO_ENTITY = null;
const LEAVES_NO_STORE = null;
const REPLY = { title: 'Thanks', body: 'Thanks, {first_name}!' };
const CHECKLIST = { service: 'Mowing', items: ['Close the gate'] };
const CAMPAIGN = { template: 'Spring tune-ups are here', everyone: true };
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();

/** Every write of the contract. An entry sets the scene, and gives back the action itself. */
const writes = {
  requestSignInCode: CHANGES_NO_ENTITY,
  signOut: CHANGES_NO_ENTITY,
  signOutElsewhere: CHANGES_NO_ENTITY,
  deleteAccount: (world) => () => world.luis.call('deleteAccount'),
  deleteBusiness: LEAVES_NO_STORE,
  registerDevice: CHANGES_NO_ENTITY,
  createBusiness: async (world) => {
    const founder = await startOver(world);
    return () => foundBusiness(founder).then(() => world.app.refreshAccount());
  },
  claimNumber: async (world) => {
    const founder = await startOver(world);
    await foundBusiness(founder);
    const [phoneNumber] = (await founder.call('searchNumbers', { areaCode: '503' })).items;
    return () => founder.call('claimNumber', { phoneNumber });
  },
  updateBusiness: byOwner(() => ({ industry: 'healthcare' })),
  updateMe: byOwner(() => ({ name: 'Dana W.', leadAlerts: false })),
  changeRole: byOwner(({ luis }) => ({ memberId: luis.member.id, role: 'member' })),
  removeMember: byOwner(({ luis }) => ({ memberId: luis.member.id })),
  leaveBusiness: (world) => () => world.luis.call('leaveBusiness'),
  createInvite: byOwner(() => ({ email: newEmail() })),
  resendInvite: byOwner(({ invite }) => ({ inviteId: invite.id })),
  revokeInvite: byOwner(({ invite }) => ({ inviteId: invite.id })),
  acceptInvite: byInvited,
  declineInvite: byInvited,
  signIn: async ({ invite: { email } }) => {
    const code = await mailedCode(server.url, email);
    return () => server.visitor.call('signIn', { email, code });
  },
  createContact: byOwner(() => ({ name: 'Maria Lopez', phone: newPhone() })),
  updateContact: byOwner(({ lead }) => ({
    contactId: lead.contactId,
    name: 'Maria',
    phone: newPhone(),
    optedOut: true,
  })),
  deleteContact: byOwner((world) => ({ contactId: leaveThread(world).contactId })),
  deleteContacts: byOwner((world) => ({ contactIds: [leaveThread(world).contactId] })),
  importContacts: byOwner(({ lead }) => ({
    file: `Name,Phone\nMaria Lopez,${lead.contactPhone}\nMaria Chen,${newPhone()}`,
  })),
  tagContacts: byOwner(() => ({ matching: {}, tag: 'Pool' })),
  updateSettings: byOwner(() => ({ optOutLine: 'Text STOP to end.' })),
  createSavedReply: byOwner(() => REPLY),
  updateSavedReply: byOwner(async (world) => ({ ...(await savedReply(world)), title: 'Hours' })),
  deleteSavedReply: byOwner(savedReply),
  previewCampaign: CHANGES_NO_ENTITY,
  createCampaign: byOwner(() => ({ ...CAMPAIGN, outsideHours: true })),
  stopCampaign: byOwner(async ({ owner }) => ({
    campaignId: (await owner.call('createCampaign', { ...CAMPAIGN, sendAt: inDays(2) })).id,
  })),
  createJob: byOwner(weeklyJob),
  updateJob: byOwner(async (world) => ({
    ...(await job(world)),
    start: inDays(2),
    end: inDays(3),
    following: true,
  })),
  updateJobs: byOwner(async (world) => ({
    changes: [{ ...(await job(world)), status: 'completed' }],
  })),
  deleteJob: byOwner(async (world) => ({ ...(await job(world)), following: true })),
  requestPayment: byOwner(bill),
  resendPaymentRequest: byOwner(request),
  cancelPaymentRequest: byOwner(request),
  recordPayment: byOwner(async (world) => ({ ...(await bill(world)), ...(await request(world)) })),
  refundPayment: byOwner(cash),
  voidPayment: byOwner(cash),
  dismissPaymentWarning: byOwner(cash),
  connectPayouts: CHANGES_NO_ENTITY,
  inviteToReview: byOwner(({ lead: { contactId } }) => ({ contactId })),
  sendReviewInviteNow: byOwner(waitingInvite),
  cancelReviewInvite: byOwner(waitingInvite),
  uploadPicture: CHANGES_NO_ENTITY,
  showPresence: CHANGES_NO_ENTITY,
  reportPoint: CHANGES_NO_ENTITY,
  requestPhoneCode: CHANGES_NO_ENTITY,
  proveMyPhone: byOwner(phoneCode),
  removeMyPhone: byOwner(() => ({})),
  startCall: byOwner(async (world) => {
    await world.owner.call('proveMyPhone', await phoneCode(world));
    return world.thread;
  }),
  addNote: byOwner(({ thread }) => ({ ...thread, body: 'Has a dog' })),
  blockNumber: byOwner(({ thread }) => ({ ...thread, blocked: true })),
  sendMessageNow: byOwner(laterText),
  cancelMessage: byOwner(laterText),
  startTracking: byOwner(job),
  stopTracking: byOwner(async (world) => ({
    sessionId: (await world.owner.call('startTracking', await job(world))).id,
  })),
  setOffWithoutMap: byOwner(job),
  editLiveDoc: byOwner(async (world) => ({
    ...(await liveDoc(world)),
    baseVersion: 1,
    ops: [{ op: 'add', block: { id: 'gate', kind: 'item', text: 'Close the gate' } }],
  })),
  shareLiveDoc: byOwner(liveDoc),
  unshareLiveDoc: byOwner(async (world) => ({
    jobId: (await world.owner.call('shareLiveDoc', await liveDoc(world))).jobId,
  })),
  createChecklist: byOwner(() => CHECKLIST),
  updateChecklist: byOwner(async (world) => ({ ...(await checklist(world)), items: ['Edge'] })),
  deleteChecklist: byOwner(checklist),
  openConversation: byOwner(() => ({ phone: newPhone() })),
  updateConversation: byOwner(({ thread }) => ({ ...thread, status: 'closed' })),
  markRead: byOwner(({ thread, lead }) => ({ ...thread, messageId: lead.lastInboundId })),
  sendMessage: byOwner(({ thread }) => ({ ...thread, body: 'On my way' })),
  retryMessage: byOwner(async ({ team, owner, lead, thread }) => {
    server.carrier.scripts.set(lead.contactPhone, () => Promise.reject(new Error('Down')));
    const { id } = await owner.call('sendMessage', { ...thread, body: 'On my way' });
    await expect.poll(async () => (await team.thread(lead)).at(-1).status).toBe('failed');
    server.carrier.scripts.delete(lead.contactPhone);
    return { messageId: id };
  }),
};

/** What happens without a route of ours. */
const happenings = {
  'a new lead': (world) => () => world.team.newLead(),
  'a further text': (world) => () => world.team.text(world.lead.contactPhone, 'Are you close?'),
  'a claimed slot': async (world) => {
    const { owner, team } = world;
    const slot = (world.slot = await job(world));
    const { phone } = await owner.call('createContact', { phone: newPhone() });
    await owner.call('updateJob', { ...slot, status: 'cancelled' });
    await owner.call('createCampaign', {
      ...CAMPAIGN,
      ...slot,
      kind: 'slot_promo',
      outsideHours: true,
    });
    await expect.poll(() => server.carrier.textsTo(phone)).toHaveLength(1);
    return () => team.text(phone, 'Yes');
  },
  'an opt-out': (world) => () => world.team.text(world.lead.contactPhone, 'STOP'),
};

/** Every list of the contract, with the filters to compare. */
const lists = {
  listMembers: () => [{}],
  listInvites: () => [{}],
  listSavedReplies: () => [{}],
  listJobs: () => [{ from: inDays(-1), to: inDays(60), stored: true }],
  listPaymentRequests: () => [{}, { outstanding: true }],
  listPayments: () => [{}, { withWarning: true }],
  listUnbilledJobs: () => [{}],
  listReviewInvites: () => [{}],
  listTrackingSessions: () => [{}],
  listChecklists: () => [{}],
  listSeries: () => [{}],
  listContactJobs: ({ thread, lead }) => (thread ? [{ contactId: lead.contactId }] : []),
  listSlotOffers: ({ slot }) => (slot ? [slot] : []),
  listCampaigns: () => [{}],
  listContacts: () => [{}, { q: 'maria' }],
  listConversations: () => inboxFilter.options.map((filter) => ({ filter })),
  listMessages: ({ thread }) => (thread ? [thread] : []),
};

function byOwner(inputOf) {
  return async (world, name) => {
    const input = await inputOf(world);
    return () => world.owner.call(name, input);
  };
}

async function savedReply({ owner }) {
  return { savedReplyId: (await owner.call('createSavedReply', REPLY)).id };
}

function weeklyJob({ lead: { contactId }, luis }) {
  const period = { start: inDays(1), end: inDays(1.1) };
  return {
    contactId,
    assigneeId: luis.member.id,
    service: 'Mowing',
    ...period,
    repeat: { unit: 'week' },
  };
}

async function job(world) {
  return { jobId: (await world.owner.call('createJob', weeklyJob(world))).id };
}

async function bill(world) {
  const { contactId } = world.lead;
  return {
    contactId,
    ...(await job(world)),
    amountCents: 4500,
    description: 'Mowing',
    method: 'cash',
  };
}

async function request(world) {
  return { requestId: (await world.owner.call('requestPayment', await bill(world))).id };
}

async function cash(world) {
  return { paymentId: (await world.owner.call('recordPayment', await bill(world))).id };
}

async function waitingInvite(world) {
  await cash(world);
  return { reviewInviteId: (await world.owner.call('listReviewInvites')).items[0].id };
}

async function phoneCode({ owner }) {
  const phone = newPhone();
  await owner.call('requestPhoneCode', { phone });
  const { body } = await vi.waitUntil(() => server.carrier.textsTo(phone)[0], 20_000);
  return { code: body.slice(0, 6) };
}

async function laterText({ owner, thread }) {
  const text = { ...thread, body: 'Good morning', sendAt: inDays(1) };
  return { messageId: (await owner.call('sendMessage', text)).id };
}

async function liveDoc(world) {
  return (world.doc = await job(world));
}

async function checklist({ owner }) {
  return { checklistId: (await owner.call('createChecklist', CHECKLIST)).id };
}

/** A deleted thread cannot be loaded afresh. */
function leaveThread(world) {
  return Object.assign(world, { thread: undefined }).lead;
}

async function byInvited({ invite }, name) {
  const invited = await signIn(server, invite.email);
  return () => invited.call(name, { inviteId: invite.id });
}

/** Watches through the eyes of someone who has no business yet. */
async function startOver(world) {
  return Object.assign(world, { owner: await signIn(server), thread: undefined }).owner;
}

function foundBusiness(founder) {
  return founder.call('createBusiness', {
    name: 'Ace Pools',
    industry: 'plumbing',
    timeZone: 'America/Chicago',
    ownerName: 'Ana',
  });
}

const routeNames = (fits) =>
  Object.keys(routes)
    .filter((name) => fits(routes[name]))
    .sort();

test('every write and every list of the contract has its entry here', () => {
  expect(Object.keys(writes).sort()).toEqual(routeNames(({ method }) => method !== 'GET'));
  expect(Object.keys(lists).sort()).toEqual(routeNames((route) => 'order' in route));
});

const actions = Object.entries({ ...writes, ...happenings }).filter(([, prepare]) => prepare);

test.each(actions)('after %s, the store plus events equals a fresh load', async (name, prepare) => {
  const world = await createWorld();
  const act = await prepare(world, name);
  const { owner } = world;
  const reads = Object.entries(lists).flatMap(([list, filters]) =>
    filters(world).map((filter) => [list, filter]),
  );

  const device = new TestDevice({ apiUrl: server.url, WebSocket, newId: randomUUID });
  onTestFinished(() => device.close());
  const app = (world.app = await device.open());
  await app.signIn({ email: (await owner.call('getAccount')).email, code: 'any' });
  const docs = world.doc ? [['getLiveDoc', world.doc]] : [];
  await Promise.all([...docs, ...reads].map((read) => app.show(...read)));
  const stored = () => [
    selectBusiness(app.store.getState()),
    ...docs.map((read) => selectEntity(app.store.getState(), toRead(...read))),
    ...reads.map((read) => app.list(...read)),
  ];
  const before = stored();

  await act();
  await vi.waitFor(async () => {
    const pages = await Promise.all(reads.map((read) => owner.call(...read)));
    const entities = await Promise.all(
      [['getBusiness'], ...docs].map((read) => owner.call(...read)),
    );
    expect(stored()).toEqual([...entities, ...pages.map(({ items }) => items)]);
  }, 20_000);
  expect(stored()).not.toEqual(before);
});
