import { fetchAttachment } from '@sbm/server/inbox/attachments.ts';
import { addInboundMessage } from '@sbm/server/inbox/incoming.ts';
import { sendMessage } from '@sbm/server/inbox/replies.ts';
import { prepareUpload } from '@sbm/server/media/media.ts';
import { fetchHeldFile, holdFiles, type HeldFile } from '../stand-ins/carrier-files.ts';
import { newCarrierId } from '../stand-ins/carrier.ts';
import { drawJpeg, type Drawing } from './draw.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { phoneOf } from './phones.ts';
import { readThread } from './threads.ts';
import type { SampleWeek } from './week.ts';

interface Exchange {
  theirs: [body: string, ...drawings: Drawing[]];
  ours: [body: string, drawing: Drawing];
}

const WE_VISIT: Exchange = {
  theirs: ['For when you come: this is us, and the side gate is open', 'house', 'gate'],
  ours: ['Thanks, that helps. Look out for this van.', 'van'],
};

const THEY_VISIT: Exchange = {
  theirs: ['Here’s my referral, so you have it', 'form'],
  ours: ['Got it, thanks. Here’s where to park when you come.', 'map'],
};

async function asFile(drawing: Drawing): Promise<HeldFile> {
  return { contentType: 'image/jpeg', bytes: await drawJpeg(drawing) };
}

export async function addPhotos(week: SampleWeek): Promise<void> {
  const { pool } = week.tools;
  const { theirs, ours } = week.business.industry === 'healthcare' ? THEY_VISIT : WE_VISIT;
  const phone = await phoneOf(week, 'Tom Becker');
  const carrier = { fetchMedia: (url: string): Promise<Buffer> => fetchHeldFile(pool, url) };

  await week.step('photos received', week.daysAgo(5, '11:20'), async (tx) => {
    const [body, ...drawings] = theirs;
    const providerId = newCarrierId();
    const files = await holdFiles(pool, providerId, await Promise.all(drawings.map(asFile)));
    const { message } = await addInboundMessage(
      tx,
      { providerId, from: phone, body, files, at: tx.now },
      { mayBeLead: false, needsAnswer: true },
    );
    for (const { id: mediaId } of message.attachments)
      await fetchAttachment(carrier, (work) => work(tx), { messageId: message.id, mediaId });
  });

  await week.step('photo sent', week.daysAgo(5, '11:26'), async (tx) => {
    const [body, drawing] = ours;
    const file = await asFile(drawing);
    const actor = await actAs(tx, week.idOf('the owner'));
    const { id: conversationId } = await readThread(tx, actor, phone);
    const store = await prepareUpload(file.bytes);
    const pictureIds = [(await store(tx)).id];
    const { id } = await sendMessage(tx, actor, { conversationId, body, pictureIds });
    await holdFiles(pool, await settleText(week, tx, id), [file]);
  });
}
