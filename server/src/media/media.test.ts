import { randomBytes, randomUUID } from 'node:crypto';
import { DAY, HOUR, MAX_FILE_BYTES, NOT_A_PICTURE, TOO_MANY_PICTURES } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const server = await startTestServer();

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const SMALL = await plain(40, 30).jpeg().toBuffer();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>';

const attach = (bytes, contentType = 'image/jpeg') => ({
  contentType,
  base64: Buffer.from(bytes).toString('base64'),
});

async function receive(team, files, { phone = newPhone(), body = '' } = {}) {
  await team.text(phone, body, { files });
  const conversation = await team.conversationWith(phone);
  const attachments = async () =>
    (await team.thread(conversation)).findLast(({ direction }) => direction === 'in').attachments;
  const states = async () => (await attachments()).map(({ state }) => state);
  return { conversation, attachments, states };
}

const download = ({ token }, id, query = '') =>
  fetch(`${server.url}/api/media/${id}${query}`, { headers: { authorization: `Bearer ${token}` } });
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test('Photos only: one message with three pictures, and the inbox row says so', async () => {
  const team = await createTeam(server);
  const large = await plain(2000, 1000).png().toBuffer();
  const files = [attach(large, 'image/png'), attach(SMALL), attach(SMALL)];
  const { conversation, attachments, states } = await receive(team, files);

  expect(conversation).toMatchObject({
    isLead: true,
    waitingSince: expect.any(String),
    lastMessage: { preview: '3 pictures' },
  });
  await expect.poll(states).toEqual(['ready', 'ready', 'ready']);
  expect(await team.thread(conversation)).toMatchObject([{ body: '' }]);
  const [first] = await attachments();
  expect(first).toMatchObject({ kind: 'picture', width: 2000, height: 1000 });

  await server.sql('delete from dev.text_files');
  const whole = await download(team.owner, first.id);
  expect(whole.headers.get('cache-control')).toMatch(/^private, max-age=\d+/);
  expect(whole.headers.get('vary')).toMatch(/authorization/i);
  expect((await bytesOf(whole)).equals(large)).toBe(true);
  const thumbnail = await bytesOf(await download(team.owner, first.id, '?thumbnail=true'));
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 240 });

  const refused = await download((await createTeam(server)).owner, first.id);
  expect([refused.status, refused.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('an outgoing picture is upright, small and without its location, behind a short-lived link', async () => {
  const team = await createTeam(server);
  const lead = await team.newLead();
  const raw = { width: 2000, height: 1500, channels: 3 };
  const file = await sharp(randomBytes(2000 * 1500 * 3), { raw })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  expect(file.length).toBeGreaterThan(1_000_000);

  const { id } = await team.owner.call('uploadPicture', { file });
  const other = await team.owner.call('uploadPicture', { file: SMALL });
  await team.owner.call('sendMessage', { conversationId: lead.id, pictureIds: [id] });
  await expect.poll(() => server.carrier.textsTo(lead.contactPhone)).toHaveLength(1);
  const [link] = server.carrier.textsTo(lead.contactPhone)[0].mediaUrls;

  const response = await fetch(link);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  const sent = await bytesOf(response);
  const { exif, xmp, width, height } = await sharp(sent).metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
  expect(height / width).toBeCloseTo(4 / 3);
  expect(sent.length).toBeLessThan(500_000);

  expect((await fetch(link.replace(id, other.id))).status).toBe(404);
  await server.moveClockBy(HOUR);
  expect((await fetch(link)).status).toBe(404);
});

test('other files are downloads, and never a page, whatever they claim to be', async () => {
  const team = await createTeam(server);
  const { conversation, attachments, states } = await receive(team, [
    attach('<script>1</script>', 'text/html'),
    attach('<script>1</script>', 'image/jpeg'),
    attach(SVG, 'image/svg+xml'),
    attach('%PDF-1.7', 'application/pdf'),
    attach('BEGIN:VCARD', 'text/vcard'),
    attach('frames', 'video/mp4'),
  ]);
  expect(conversation.lastMessage.preview).toBe('6 files');
  await expect.poll(states).toEqual(Array(6).fill('ready'));

  const files = await attachments();
  expect(files.slice(3).map(({ name }) => name)).toEqual(['file.pdf', 'contact.vcf', 'video.mp4']);
  for (const { id, kind, name } of files) {
    expect(kind).toBe('file');
    expect(Object.fromEntries((await download(team.owner, id)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': `attachment; filename="${name}"`,
      'x-content-type-options': 'nosniff',
    });
  }
});

test('too many, too large and not a picture are each refused in plain words', async () => {
  const team = await createTeam(server);
  const refusalOf = async (name, input) => (await team.owner.attempt(name, input)).body.message;
  for (const file of ['', 'Some notes', SVG, SMALL.subarray(0, 100)])
    expect(await refusalOf('uploadPicture', { file })).toBe(NOT_A_PICTURE);
  expect(await refusalOf('uploadPicture', { file: Buffer.alloc(MAX_FILE_BYTES + 1) })).toBe(
    'A file can be at most 20 MB.',
  );
  const pictureIds = Array.from({ length: 11 }, () => randomUUID());
  const { id: conversationId } = await team.newLead();
  expect(await refusalOf('sendMessage', { conversationId, pictureIds })).toBe(TOO_MANY_PICTURES);
});

test("one customer's picture never goes to another, and is deleted with them", async () => {
  const team = await createTeam(server);
  const { conversation, attachments, states } = await receive(team, [attach(SMALL)]);
  await expect.poll(states).toEqual(['ready']);
  const [theirs] = await attachments();
  const ours = await team.owner.call('uploadPicture', { file: SMALL });
  await team.owner.call('sendMessage', { conversationId: conversation.id, pictureIds: [ours.id] });

  const { id: conversationId } = await team.newLead();
  for (const { id } of [theirs, ours]) {
    await team.owner.attempt('uploadPicture', { id, file: SMALL });
    const answer = await team.owner.attempt('sendMessage', { conversationId, pictureIds: [id] });
    expect(answer.status).toBe(404);
  }
  await team.owner.call('deleteContact', { contactId: conversation.contactId });
  for (const { id } of [theirs, ours]) expect((await download(team.owner, id)).status).toBe(404);
});

test('when a fetch fails the text arrives and says so, and the fetch is tried again', async () => {
  const team = await createTeam(server);
  await server.visitor.dev('/faults', { carrier: 'down' });
  const { conversation, states } = await receive(team, [attach(SMALL)], { body: 'The leak' });
  await expect.poll(states).toEqual(['failed']);
  expect(conversation.lastMessage.preview).toBe('1 picture · The leak');

  await server.visitor.dev('/faults', { carrier: 'ok' });
  await expect.poll(states, { timeout: 30_000 }).toEqual(['ready']);
});

test("past one sender's daily quota the text arrives without its files, until the next day", async () => {
  const team = await createTeam(server);
  const { contactId, contactPhone: phone } = await team.newLead();
  await server.sql(
    `insert into media (business_id, contact_id, is_inbound, kind, name, content_type, created_at)
     select $1, $2, true, 'file', 'file.bin', 'text/plain', $3 from generate_series(1, 199)`,
    [team.business.id, contactId, server.clock.now()],
  );
  const two = [attach(SMALL), attach(SMALL)];

  const over = await receive(team, two, { phone, body: 'Two more' });
  await expect.poll(over.states).toEqual(['ready', 'over_quota']);
  expect(over.conversation.lastMessage.preview).toContain('Two more');
  await expect.poll((await receive(team, two)).states).toEqual(['ready', 'ready']);

  await server.moveClockBy(DAY);
  await expect.poll((await receive(team, two, { phone })).states).toEqual(['ready', 'ready']);
});
