import { randomUUID } from 'node:crypto';
import { addTime, BLOCK_TOO_LONG, DONE_AT_HEADER, HOUR, TOO_MANY_BLOCKS } from '@sbm/contract';
import { createOffice, newPhone, PIXEL, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const office = await createOffice(server);
const { owner } = office;
const luis = await office.addMember();

const add = (id, details) => ({ op: 'add', block: { id, kind: 'item', text: id, ...details } });
const check = (blockId, checked = true, more = {}) => ({ op: 'check', blockId, checked, ...more });
const rewrite = (id, from, text) => ({ op: 'edit', base: { id, kind: 'item', text: from }, text });

function docOf({ id: jobId }) {
  return {
    edit: (ops, by = owner, headers = {}) =>
      by.call('editLiveDoc', { jobId, baseVersion: 1, ops }, headers),
    blocks: async () => (await owner.call('getLiveDoc', { jobId })).content.blocks,
    share: async () => (await owner.call('shareLiveDoc', { jobId })).linkUrl,
  };
}

async function newDoc(ops, details) {
  const job = await office.book(details);
  await docOf(job).edit(ops);
  return { job, ...docOf(job) };
}

const visit = (link, below = '') => fetch(server.url + new URL(link).pathname + below);
const statuses = (link, places) =>
  Promise.all(places.map(async (below) => (await visit(link, below)).status));

test('Two ticks: members tick different items of the same version, and both ticks stay', async () => {
  const doc = await newDoc([add('water'), add('gas')]);
  const earlier = addTime(server.clock.now().toISOString(), -HOUR);
  await Promise.all([
    doc.edit([check('water')]),
    doc.edit([check('gas')], luis, { [DONE_AT_HEADER]: earlier }),
  ]);
  expect(await doc.blocks()).toMatchObject([
    { checked: true, checkedByName: 'Dana Whitfield' },
    { checked: true, checkedByName: 'Luis Ortega', checkedAt: earlier },
  ]);
});

test('taking back one’s own tick leaves a colleague’s that came first', async () => {
  const doc = await newDoc([add('water'), check('water')]);
  await doc.edit([check('water'), check('water', false, { tickOf: 'Luis Ortega' })], luis);
  expect(await doc.blocks()).toMatchObject([{ checked: true, checkedByName: 'Dana Whitfield' }]);
  await doc.edit([check('water', false)], luis);
  expect(await doc.blocks()).toEqual([
    { id: 'water', kind: 'item', text: 'water', checked: false },
  ]);
});

test('words that meet a deletion stay, marked as merged, whichever comes first', async () => {
  const doc = await newDoc([add('one'), add('two')]);
  const remove = (blockId) => ({ op: 'remove', blockId, baseText: blockId });
  await doc.edit([rewrite('one', 'one', 'one more'), remove('two')]);
  await doc.edit([remove('one'), rewrite('two', 'two', 'two more')], luis);
  expect(await doc.blocks()).toMatchObject([
    { text: 'one more', merged: true },
    { text: 'two more', merged: true, teamOnly: true },
  ]);
});

test('the limits refuse a whole edit, and a merge that would pass one makes a second block', async () => {
  const long = 'x'.repeat(9000);
  const doc = await newDoc([add('a')]);
  await doc.edit([rewrite('a', 'a', `${long} a`)]);
  await doc.edit([rewrite('a', 'a', `a ${long}`)], luis);
  expect((await doc.blocks()).map(({ text }) => text)).toEqual([`${long} a`, `a ${long}`]);

  await expect(doc.edit([add('b', { text: 'x'.repeat(10_001) })])).rejects.toThrow(BLOCK_TOO_LONG);
  await doc.edit(Array.from({ length: 498 }, (_, at) => add(`line-${at}`)));
  await expect(doc.edit([check('a'), add('b')])).rejects.toThrow(TOO_MANY_BLOCKS);
  expect((await doc.blocks()).filter(({ checked }) => !checked)).toHaveLength(500);
});

test('each job and each visit, near or far, has its own copy of its service’s checklist', async () => {
  const template = { service: 'Pool clean', items: ['Skim', 'Test', 'Test'] };
  const { id: checklistId } = await owner.call('createChecklist', template);
  const twin = { ...template, service: 'pool  CLEAN' };
  await expect(owner.call('createChecklist', twin)).rejects.toThrow('already has a checklist');
  const { seriesId } = await office.book({ service: 'pool clean', repeat: { unit: 'week' } });
  const visits = (await office.jobs()).filter((job) => job.seriesId === seriesId);
  const [first, second, third] = visits.map(docOf);
  const ticks = async (doc) => (await doc.blocks()).map(({ text, checked }) => [text, checked]);

  const [skim, , lastTest] = await second.blocks();
  await first.edit([check(lastTest.id)]);
  await owner.call('updateChecklist', { checklistId, items: ['Brush', 'Skim'] });
  await second.edit([check(skim.id)]);

  expect(await ticks(first)).toEqual([
    ['Skim', false],
    ['Test', false],
    ['Test', true],
  ]);
  expect(await ticks(second)).toEqual([
    ['Brush', false],
    ['Skim', true],
  ]);
  expect(await ticks(third)).toEqual([
    ['Brush', false],
    ['Skim', false],
  ]);
});

test('a change of service brings its checklist, unless the doc has been edited', async () => {
  await owner.call('createChecklist', { service: 'Gutters', items: ['Flush'] });
  const [untouched, { job: edited }] = [await office.book(), await newDoc([add('mine')])];
  for (const job of [untouched, edited]) await office.change(job, { service: 'Gutters' });
  expect(await docOf(untouched).blocks()).toMatchObject([{ text: 'Flush' }]);
  expect(await docOf(edited).blocks()).toMatchObject([{ text: 'mine' }]);
});

test('the customer’s page and its data hold nothing that is the team’s', async () => {
  const [shown, hidden] = [randomUUID(), randomUUID()];
  for (const id of [shown, hidden]) await owner.call('uploadPicture', { id, file: PIXEL });
  const doc = await newDoc(
    [
      add('valve', { text: '<b>Valve</b>', checked: true }),
      add('code', { text: 'Gate code', teamOnly: true }),
      add('after', { kind: 'photo', mediaId: shown }),
      add('damage', { kind: 'photo', mediaId: hidden, teamOnly: true }),
    ],
    { notes: 'Pays late' },
  );
  const link = await doc.share();
  expect(await office.textsTo(doc.job.contactPhone)).toEqual([
    `Hi Maria, you can follow your visit from Hill Country Plumbing here: ${link}`,
  ]);
  for (const below of ['', '/data']) {
    const text = await (await visit(link, below)).text();
    expect(text).toMatch(/1 of 1 done.*&lt;b&gt;Valve/s);
    expect(text).not.toMatch(new RegExp(`Gate code|Pays late|Dana|damage|${hidden}`));
  }
  expect(await statuses(link, [`/files/${shown}`, `/files/${hidden}`])).toEqual([200, 404]);
  await doc.edit([{ op: 'mark', blockId: 'after', teamOnly: true }]);
  expect(await statuses(link, [`/files/${shown}`])).toEqual([404]);

  const others = docOf(await office.book());
  await expect(others.edit([add('a', { kind: 'photo', mediaId: shown })])).rejects.toThrow('404');
  await expect(others.edit([add('a', { kind: 'photo' })])).rejects.toThrow('needs a picture');
});

test('what went to a wrong number ends when the number is corrected', async () => {
  const { job, share } = await newDoc([add('valve')]);
  const [link, trip] = [await share(), await owner.call('startTracking', { jobId: job.id })];
  await owner.call('updateContact', { contactId: job.contactId, phone: newPhone() });

  expect(await statuses(link, ['', '/data'])).toEqual([404, 404]);
  expect(await statuses(trip.url, [''])).toEqual([404]);
  const { items } = await owner.call('listTrackingSessions');
  expect(items.filter(({ id, active }) => active && id === trip.id)).toEqual([]);
  expect(await statuses(await share(), [''])).toEqual([200]);
});

test.each(['unshareLiveDoc', 'deleteJob', 'deleteContact'])('%s ends the link', async (route) => {
  const { job, share } = await newDoc([add('valve')]);
  const link = await share();
  expect(await share()).toBe(link);
  await owner.call(
    route,
    route === 'deleteContact' ? { contactId: job.contactId } : { jobId: job.id },
  );
  if (route === 'unshareLiveDoc') expect(await statuses(await share(), [''])).toEqual([200]);
  expect(await statuses(link, ['', '/data'])).toEqual([404, 404]);
  const deadPage = await (await visit(link, '')).text();
  expect(deadPage.includes('Hill Country Plumbing')).toBe(route !== 'deleteContact');
});
