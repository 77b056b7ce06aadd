import { randomUUID } from 'node:crypto';
import { TOO_MANY_BLOCKS } from '@sbm/contract';
import { createOffice, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { toRead } from '../../sync/reads';
import { TestDevice } from '../../sync/test-device';
import { selectEntity } from '../../sync/views';
import { DocEditor } from './doc-editor';
import { backspaceAtStart, moving } from './keystrokes';

const server = await startTestServer();
const office = await createOffice(server);
const { owner } = office;
const members = [owner, await office.addMember(), await office.addMember({ name: 'Tasha Greene' })];

const edit = (jobId, ...ops) => owner.call('editLiveDoc', { jobId, baseVersion: 1, ops });
const add = (text, at) => ({ op: 'add', block: { id: `b${at}`, kind: 'item', text } });
const onServer = async (jobId) => (await owner.call('getLiveDoc', { jobId })).content.blocks;
const textsOf = (blocks) => blocks.map(({ text }) => text);

async function newDoc(texts) {
  const { id } = await office.book();
  await edit(id, ...texts.map(add));
  return id;
}

/** A member with the app's real store, outbox and editor. */
class Person {
  device = new TestDevice({ apiUrl: server.url, WebSocket, newId: randomUUID });

  static async signIn({ member }) {
    const person = new Person();
    onTestFinished(() => person.device.close());
    person.app = await person.device.open();
    await person.app.signIn({ email: member.email, code: 'any' });
    return person;
  }

  async open(jobId) {
    const read = toRead('getLiveDoc', { jobId });
    const stored = () => selectEntity(this.app.store.getState(), read);
    this.app.watch(read);
    await expect.poll(stored).toBeDefined();
    this.leave?.();
    this.editor = new DocEditor(this.app, stored(), randomUUID);
    this.leave = this.editor.subscribe(() => undefined);
    return this;
  }

  async restart(jobId) {
    await this.editor.save();
    await this.app.save();
    this.device.close();
    this.app = await this.device.open();
    await this.open(jobId);
  }

  get blocks() {
    return this.editor.getView().blocks;
  }

  type(at, text) {
    this.editor.type(this.blocks[at], text);
  }

  async finish() {
    this.editor.activate(undefined);
    await this.editor.save();
    this.device.setLine('up');
    await expect.poll(() => this.app.writes()).toEqual([]);
  }
}

async function editing(...texts) {
  const jobId = await newDoc(texts);
  return { jobId, luis: await (await Person.signIn(members[1])).open(jobId) };
}

test('Enter, a paste and Backspace work as in a notes app, and team-only words stay team-only', async () => {
  const { jobId, luis } = await editing('Water off', 'Code 4471');
  const backspace = (at) => luis.editor.take(backspaceAtStart(luis.blocks, luis.blocks[at]));
  luis.editor.apply({ op: 'check', blockId: 'b0', checked: true });
  luis.editor.apply({ op: 'mark', blockId: 'b1', teamOnly: true });

  luis.type(1, 'Code\n 4471');
  expect(luis.blocks[2]).toMatchObject({ kind: 'item', text: ' 4471', teamOnly: true });
  expect(luis.editor.getView().cursor).toEqual({ blockId: luis.blocks[2].id, position: 0 });
  [2, 2].forEach(backspace);
  expect(luis.editor.getView().cursor).toEqual({ blockId: 'b1', position: 4 });
  [1, 1].forEach(backspace);
  luis.type(0, '\nWater off');
  luis.type(0, 'Knock\r\n\r\nBoots off');

  await luis.finish();
  expect(await onServer(jobId)).toMatchObject([
    { text: 'Knock', checked: false },
    { text: 'Boots off', checked: false },
    { text: 'Water off', checked: true },
    { text: 'Code 4471', kind: 'text', teamOnly: true },
  ]);
});

test('words that a colleague hid meanwhile stay hidden through a split and a join', async () => {
  const { jobId, luis } = await editing('Code 4471', 'Sweep', 'Owes us');
  luis.device.setLine('down');
  [2, 2].forEach((at) => luis.editor.take(backspaceAtStart(luis.blocks, luis.blocks[at])));
  luis.type(0, 'Code\n4471');
  await edit(jobId, ...['b0', 'b2'].map((blockId) => ({ op: 'mark', blockId, teamOnly: true })));
  await luis.finish();
  expect(await onServer(jobId)).toMatchObject(
    ['Code', '4471', 'SweepOwes us'].map((text) => ({ text, teamOnly: true })),
  );
});

test('a line that a colleague deletes stays under the cursor, and typing brings it back', async () => {
  const { jobId, luis } = await editing('Gas off', 'Water off', 'Sweep');
  luis.editor.activate('b1');
  await edit(jobId, { op: 'remove', blockId: 'b1' });
  await expect.poll(() => luis.blocks[1].isDeleted).toBe(true);
  luis.type(1, 'Water off at the street');
  await luis.finish();
  expect((await onServer(jobId))[1]).toMatchObject({
    text: 'Water off at the street',
    merged: true,
  });
});

test('a deleted item that comes back, by Undo or by typing, keeps who ticked it and when', async () => {
  const jobId = await newDoc(['Drain']);
  await edit(jobId, { op: 'check', blockId: 'b0', checked: true });
  const [{ checkedAt }] = await onServer(jobId);
  const tick = { checked: true, checkedByName: 'Dana Whitfield', checkedAt };
  const luis = await (await Person.signIn(members[1])).open(jobId);

  const undo = luis.editor.remove(luis.blocks[0]);
  await luis.finish();
  undo();
  await luis.finish();
  expect(await onServer(jobId)).toMatchObject([tick]);

  const [seen] = luis.blocks;
  await edit(jobId, { op: 'remove', blockId: 'b0' });
  luis.editor.type(seen, 'Drain twice');
  await luis.finish();
  expect(await onServer(jobId)).toMatchObject([{ ...tick, text: 'Drain twice' }]);
});

test('too long a text is kept, even through a restart, and goes once it is split', async () => {
  const { jobId, luis } = await editing('Log');
  const [first, second] = ['a'.repeat(6000), 'b'.repeat(6000)];
  luis.type(0, first + second);
  const undo = luis.editor.remove(luis.blocks[0]);
  expect(luis.blocks).toEqual([]);
  undo();
  await luis.finish();
  await luis.restart(jobId);
  expect(textsOf(luis.blocks)).toEqual([first + second]);
  expect(textsOf(await onServer(jobId))).toEqual(['Log']);

  luis.type(0, `${first}\n${second}`);
  await luis.finish();
  expect(textsOf(await onServer(jobId))).toEqual([first, second]);
});

test('a full doc keeps what was typed, whether the app or the server refuses it', async () => {
  const { jobId, luis } = await editing(...Array(499).fill('Line'));
  luis.device.setLine('down');
  luis.type(0, 'Line\nMine');
  luis.type(1, 'Mine\nand more');
  expect(luis.editor.getView().isFull).toBe(true);
  await luis.editor.save();

  await edit(jobId, add('Theirs', 499));
  luis.device.setLine('up');
  const refusals = () => luis.app.writes().map(({ refusal }) => refusal?.message);
  await expect.poll(refusals).toEqual([TOO_MANY_BLOCKS, TOO_MANY_BLOCKS]);
  await edit(jobId, { op: 'remove', blockId: 'b9' });
  for (const { id } of luis.app.writes()) await luis.app.retryWrite(id);
  await luis.finish();
  expect((await onServer(jobId))[1].text).toBe('Mine\nand more');
});

test('typing that a full device cannot store stays on screen until it can', async () => {
  const { jobId, luis } = await editing('Water');
  luis.device.quota = 0;
  luis.type(0, 'Water off');
  await luis.editor.save();
  expect(luis.editor.getView()).toMatchObject({
    blocks: [{ text: 'Water off' }],
    failure: expect.any(Error),
  });
  luis.device.quota = Infinity;
  await luis.finish();
  expect(textsOf(await onServer(jobId))).toEqual(['Water off']);
});

test('a doc too large for its events is read anew, also when the app closed before it could', async () => {
  const { jobId, luis } = await editing(...Array(5).fill('x'.repeat(9000)));
  await edit(jobId, { op: 'check', blockId: 'b0', checked: true });
  await expect.poll(() => luis.blocks[0].checked).toBe(true);

  const { relay } = luis.device;
  luis.device.relay = (request, forward) =>
    request.url.includes('live-doc') ? Promise.reject(new TypeError('No signal')) : forward();
  await edit(jobId, { op: 'check', blockId: 'b1', checked: true });
  const { seq } = await owner.call('getAccount');
  await expect.poll(() => luis.app.store.getState().cache.seq).toBeGreaterThanOrEqual(seq);
  luis.device.setLine('down');
  luis.device.relay = relay;
  await luis.restart(jobId);
  expect(luis.blocks[1].checked).toBe(false);
  luis.device.setLine('up');
  await expect.poll(() => luis.blocks[1].checked).toBe(true);
});

const ACTS = 'type type type type replace enter add tick tick move remove save line line restart';

const steps = fc.record({
  who: fc.nat(2),
  act: fc.constantFrom(...ACTS.split(' ')),
  pick: fc.nat(20),
  place: fc.nat(20),
});

const wordsOf = (text) => text.match(/w\d+x/g) ?? [];

/** `told` notes what was typed and ticked, and what somebody saw and then removed. */
async function play(person, told, jobId, { act, pick, place }, word) {
  const { editor, device, blocks } = person;
  if (act === 'line') return device.setLine(place % 2 ? 'up' : 'down');
  if (act === 'restart') return person.restart(jobId);
  if (act === 'save') return editor.save();

  const at = pick % blocks.length;
  const block = blocks[at];
  if (act === 'add' || !block) {
    editor.append({ kind: 'item' });
    told.words.add(word);
    return editor.type(
      person.blocks.find(({ id }) => id === editor.getView().activeId),
      word,
    );
  }

  const parts = block.text.split(' ').filter(Boolean);
  const cut = place % (parts.length + 1);
  const [before, after] = [parts.slice(0, cut), parts.slice(cut)];
  if (act === 'move') return editor.take(moving(blocks, block, place % 2 ? 1 : -1));
  if (act === 'enter') return person.type(at, `${before.join(' ')}\n${after.join(' ')}`);
  if (act === 'remove') {
    told.removed.push(block.id, ...wordsOf(block.text));
    return editor.remove(block);
  }
  if (act === 'tick') {
    if (block.checked) told.removed.push(block.id);
    told.ticks.add(block.id);
    return editor.tick(block, !block.checked);
  }

  if (act === 'replace') told.removed.push(after.shift());
  told.words.add(word);
  // Half a word goes out first, as it does from a slow thumb.
  person.type(at, [...before, word.slice(0, -1), ...after].join(' '));
  const seen = person.blocks.find(({ id }) => id === block.id);
  await editor.save();
  editor.type(seen, [...before, word, ...after].join(' '));
}

test('three editors who go on and off line end with one doc, and lose no word or tick', async () => {
  const people = await Promise.all(members.map((member) => Person.signIn(member)));
  const script = fc.array(steps, { minLength: 40, maxLength: 40 });
  const property = fc.asyncProperty(script, async (acts) => {
    const start = ['w100x w101x w102x', 'w103x w104x'];
    const jobId = await newDoc(start);
    await Promise.all(people.map((person) => person.open(jobId)));
    const told = { words: new Set(start.flatMap(wordsOf)), ticks: new Set(), removed: [] };
    for (const [index, step] of acts.entries()) {
      await play(people[step.who], told, jobId, step, `w${index}x`);
    }

    await Promise.all(people.map((person) => person.finish()));
    const blocks = await onServer(jobId);
    for (const person of people) await expect.poll(() => person.blocks).toEqual(blocks);
    const kept = blocks.flatMap(({ id, text, checked }) => [...wordsOf(text), checked && id]);
    const accountedFor = new Set([...kept, ...told.removed]);
    expect([...told.words, ...told.ticks].filter((one) => !accountedFor.has(one))).toEqual([]);
  });
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 8), endOnFailure: true });
}, 300_000);
