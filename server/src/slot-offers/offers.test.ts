import { MINUTE, offerText } from '@sbm/contract';
import { createOffice, newPhone, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const DRAFT = {
  kind: 'slot_promo',
  template: offerText.initial,
  pastCustomers: true,
  outsideHours: true,
  service: 'Tune-up',
};

const open = async (link, method = 'GET') => (await fetch(link, { method })).text();
const liveJobs = async (office) =>
  (await office.jobs()).filter(({ status }) => status !== 'cancelled');

async function freeSlot() {
  const office = await createOffice(server);
  const past = (name) => office.customer({ name, isCustomer: true, address: `${name}'s house` });
  const [canceller, ann, bob] = [await past('Cal'), await past('Ann'), await past('Bob')];
  const assigneeId = office.owner.member.id;
  const job = await office.book({
    contactId: canceller.id,
    assigneeId,
    notes: 'Gate 4418',
    priceCents: 9900,
  });
  await office.change(job, { status: 'cancelled' });
  const ask = (route) => (changes) =>
    office.owner.call(route, { ...DRAFT, jobId: job.id, ...changes });
  return {
    office,
    job,
    ann,
    bob,
    past,
    assigneeId,
    preview: ask('previewCampaign'),
    send: ask('createCampaign'),
  };
}

async function sendOffer(slot) {
  const { office, send } = (slot ??= await freeSlot());
  const { id } = await send();
  await office.settle();
  return {
    ...slot,
    id,
    linkOf: ({ phone }) => /http\S+/.exec(server.carrier.textsTo(phone)[0].body)[0],
    status: async () => (await office.owner.call('getSlotOffer', { offerId: id })).status,
  };
}

describe('the audience', () => {
  test('is ordered by longest since a visit, without the canceller or, if ticked, those booked that week', async () => {
    const { office, ann, bob, past, preview } = await freeSlot();
    for (const [{ id }, day] of [
      [ann, -30],
      [bob, -90],
      [await past('Dee'), -60],
    ]) {
      await office.change(await office.book({ contactId: id, ...office.at(day) }), {
        status: 'completed',
      });
    }
    await office.book({ contactId: bob.id, ...office.at(-1, '22:00'), repeat: { unit: 'week' } });
    await office.book({ contactId: ann.id, ...office.at(7, '00:00') });
    const names = async (changes) => (await preview(changes)).recipients.map(({ name }) => name);
    expect(await names()).toEqual(['Bob', 'Dee', 'Ann']);
    expect(await names({ skipBookedThatWeek: true })).toEqual(['Dee', 'Ann']);
  });

  test('says why it is empty', async () => {
    const slot = await freeSlot();
    await slot.office.text(slot.bob.phone, 'STOP');
    await sendOffer(slot);
    const why = /already have this offer.*opted out.*This was their slot/;
    expect(await slot.preview()).toMatchObject({ count: 0, whyEmpty: expect.stringMatching(why) });
    await expect(slot.send()).rejects.toThrow(why);
  });
});

test('whatever its sender wrote, an offer has the time, a link of its own and the opt-out line', async () => {
  const { office, ann, bob, send } = await freeSlot();
  await send({ template: 'We have room' });
  const [[hers], [his]] = [await office.textsTo(ann.phone), await office.textsTo(bob.phone)];
  expect(hers).toMatch(
    /^Hill Country Plumbing: We have room\nWhen: Wed, .* at 10:00 AM\nReply YES, or book it here: http\S+\nReply STOP/,
  );
  expect(his).not.toBe(hers);
});

test('a slot that is not free, or has passed, is refused', async () => {
  const { office, job, assigneeId, send } = await freeSlot();
  await expect(send({ sendAt: job.start })).rejects.toThrow('starts before this offer would go');
  const other = await office.book({ assigneeId });
  await expect(send({ jobId: other.id })).rejects.toThrow('Cancel this job before');
  await expect(send()).rejects.toThrow('Another job already fills this time.');
  await office.goTo(2, '10:01');
  await expect(send()).rejects.toThrow('This slot has passed');
});

test('an unassigned slot that changed hands twice is not offered again from an earlier job', async () => {
  const { office, job, ann, bob, send } = await freeSlot();
  await office.change(job, { assigneeId: null });
  async function passOn({ id: jobId }, { phone }) {
    await send({ jobId });
    await open(/http\S+/.exec((await office.textsTo(phone)).at(-1))[0], 'POST');
    return (await liveJobs(office))[0];
  }
  const anns = await passOn(job, ann);
  await office.change(anns, { status: 'cancelled' });
  expect(await passOn(anns, bob)).toMatchObject({ contactId: bob.id });

  await expect(send()).rejects.toThrow('Another job already fills this time.');
});

test('Link preview', async () => {
  const { office, ann, linkOf } = await sendOffer();
  const { seq } = await office.owner.call('getAccount');
  await open(linkOf(ann), 'HEAD');
  expect(await open(`${linkOf(ann)}.`)).toMatch(
    /Wednesday, .*10:00 AM to 11:00 AM.*Book this time/s,
  );
  expect(await office.owner.call('getAccount')).toMatchObject({ seq });
  expect(await liveJobs(office)).toEqual([]);
});

test.each(['link', 'YES'])(
  'by %s, the first claim books a new job, and a later one becomes a lead',
  async (way) => {
    const slot = await freeSlot();
    if (way === 'YES') await slot.office.owner.call('deleteJob', { jobId: slot.job.id });
    const { office, ann, bob, assigneeId, linkOf, status } = await sendOffer(slot);
    for (const person of [ann, ann, bob, bob]) {
      await (way === 'link' ? open(linkOf(person), 'POST') : office.text(person.phone, 'Yes!'));
    }

    expect(await liveJobs(office)).toMatchObject([
      {
        ...office.at(2),
        contactId: ann.id,
        assigneeId,
        service: 'Tune-up',
        address: "Ann's house",
        notes: '',
        priceCents: null,
      },
    ]);
    expect(await status()).toBe('claimed');
    expect((await office.textsTo(ann.phone)).slice(1)).toEqual([
      expect.stringMatching('It is yours, Ann!'),
    ]);
    expect((await office.textsTo(bob.phone)).slice(1)).toEqual([
      expect.stringMatching('was just taken'),
    ]);
    expect(await open(linkOf(ann))).toMatch('You’re booked');
    expect(await open(linkOf(bob))).toMatch('Sorry, this time is taken');
    expect((await office.owner.call('listConversations', { filter: 'leads' })).items).toMatchObject(
      [{ contactId: bob.id }],
    );
    const alerts = await office.alertsOf(office.owner);
    expect(alerts.filter((title) => /Slot|lead/.test(title))).toEqual([
      'Slot filled',
      'New lead: Bob',
    ]);
  },
);

const ENDINGS = [
  ['the slot starts', 'passed', ({ office }) => office.goTo(2, '10:01')],
  [
    'staff book that time',
    'filled',
    ({ office, assigneeId }) => office.book({ assigneeId, ...office.at(2, '10:30') }),
  ],
  [
    'staff move a job there',
    'filled',
    async ({ office, assigneeId }) =>
      office.change(await office.book({ assigneeId, ...office.at(3) }), office.at(2)),
  ],
  [
    'a new series comes by then',
    'filled',
    ({ office, assigneeId }) =>
      office.book({ assigneeId, ...office.at(-5), repeat: { unit: 'week' } }),
  ],
  [
    'the job is restored',
    'filled',
    ({ office, job }) => office.change(job, { status: 'scheduled' }),
  ],
  [
    'staff stop it after all its texts went',
    'stopped',
    ({ office, id }) => office.owner.call('stopCampaign', { campaignId: id }),
  ],
];

test.each(ENDINGS)('an offer ends when %s', async (_when, ending, end) => {
  const offer = await sendOffer();
  const { office, ann, bob, linkOf, status } = offer;
  await end(offer);
  expect(await status()).toBe(ending);

  await office.text(bob.phone, 'yes');
  expect(await open(linkOf(ann), 'POST')).toMatch(
    ending === 'filled' ? 'this time is taken' : 'no longer open',
  );
  expect((await office.jobs()).filter(({ service }) => service === 'Tune-up')).toEqual([]);
  expect(await office.conversationWith(ann.phone)).toMatchObject({ isLead: true });
  expect(await office.conversationWith(bob.phone)).toMatchObject({ unreadCount: 1 });
  expect(await office.textsTo(bob.phone)).toHaveLength(ending === 'filled' ? 2 : 1);
});

test('a claim withdraws the texts that have not gone, of every offer of that slot', async () => {
  const { office, ann, past, send, linkOf } = await sendOffer();
  const dee = await past('Dee');
  const { id: campaignId } = await send({ sendAt: office.at(1).start });
  await open(linkOf(ann), 'POST');
  await office.goTo(1, '10:01');
  expect(await office.textsTo(dee.phone)).toEqual([]);
  expect(await office.owner.call('getCampaign', { campaignId })).toMatchObject({
    status: 'done',
    skippedCount: 1,
  });
});

test("an offer outlasts a colleague's job at that time, and its own member's leaving", async () => {
  const slot = await freeSlot();
  const { office, job, ann, assigneeId } = slot;
  const { member } = await office.addMember();
  await office.change(job, { assigneeId: member.id });
  const other = await office.book({ assigneeId });
  const { linkOf, status } = await sendOffer(slot);
  await office.owner.call('removeMember', { memberId: member.id });
  await office.change(other, { notes: 'Side gate' });
  expect(await status()).toBe('open');
  expect(await open(linkOf(ann), 'POST')).toMatch('You’re booked');
});

test('a YES books nothing beside an open reminder, or from a number that changed hands', async () => {
  const slot = await freeSlot();
  const { office, ann, bob } = slot;
  await office.book({ contactId: ann.id, ...office.at(1) });
  await office.goTo(0, '10:01');
  const { status } = await sendOffer(slot);
  await office.owner.call('updateContact', { contactId: bob.id, phone: newPhone() });
  for (const { phone } of [ann, bob]) await office.text(phone, 'YES');
  expect(await status()).toBe('open');
  expect(await liveJobs(office)).toMatchObject([{ answer: null }]);
});

test("the page shows a service as text, and a deleted contact's link is dead", async () => {
  const slot = await freeSlot();
  const { office, ann, linkOf, status } = await sendOffer({
    ...slot,
    send: () => slot.send({ service: '<b>A&B' }),
  });
  expect(await open(linkOf(ann))).toMatch('&lt;b&gt;A&amp;B');
  await office.owner.call('deleteContact', { contactId: ann.id });
  expect(await open(linkOf(ann), 'POST')).toMatch('This link no longer works');
  await office.text(ann.phone, 'YES');
  expect(await status()).toBe('open');
});

test('a YES that was written before the offer, and reaches us after it, books nothing', async () => {
  const at = new Date(server.clock.now().getTime() - MINUTE);
  const { office, ann, status } = await sendOffer(await freeSlot());
  await office.text(ann.phone, 'Yes', { at });
  expect(await status()).toBe('open');
});

test('a template that fills past 1,600 characters costs its own text, and not the YES or the job', async () => {
  const { office, ann, status } = await sendOffer(await freeSlot());
  await office.owner.call('updateBusiness', { name: 'Plumbing '.repeat(8) });
  await office.owner.call('updateSettings', {
    slotBookedText: `{slot_time}${'{business_name}'.repeat(30)}`,
  });
  await office.text(ann.phone, 'Yes');
  await office.settle();
  expect(await status()).toBe('claimed');
  expect((await office.thread(await office.conversationWith(ann.phone))).at(-1)).toMatchObject({
    status: 'skipped',
    reason: expect.stringContaining('over 1,600 characters'),
  });
});

test.each([
  ['a YES', ({ office, ann }) => office.text(ann.phone, 'Yes')],
  ['a deletion', ({ office, bob }) => office.owner.call('deleteContact', { contactId: bob.id })],
])(
  '%s waits for a text that is being sent, and does not hold its campaign meanwhile',
  async (_what, act) => {
    const offer = await sendOffer();
    await server.sql(`update recipients set status = 'queued' where contact_id = $1`, [
      offer.bob.id,
    ]);
    const inBusiness = server.transactAt(server.clock);
    let acting;
    await inBusiness({ businessId: offer.office.business.id }, async (tx) => {
      const text = 'select pg_backend_pid() as pid from texts where phone = $1 for update';
      const { rows } = await tx.ask({ text }, [offer.bob.phone]);
      acting = act(offer);
      const waiting = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
      await expect.poll(() => server.sql(waiting, [rows[0].pid])).toHaveLength(1);
      await expect(
        tx.ask({ text: 'select from campaigns for update nowait' }),
      ).resolves.toMatchObject({
        rowCount: 1,
      });
    });
    await acting;
  },
);
