import { addTime, DAY, MINUTE, openPeriod, textingHours } from '@sbm/contract';
import {
  addAudience,
  Client,
  createDatabase,
  createTeam,
  spawnServer,
  startTestServer,
} from '@sbm/test';
import { expect, inject, onTestFinished, test } from 'vitest';
import { CarrierRefusal } from '../texting/gateway.ts';

const server = await startTestServer({ pace: { gap: 0, timeout: MINUTE, backoff: [20, 40, 80] } });
const { carrier } = server;
const OFFER = { template: 'Hi {first_name}, tune-ups are $79', everyone: true, outsideHours: true };

async function setUp(size) {
  const team = await createTeam(server);
  const phones = await addAudience(team, size);
  const { owner } = team;
  let campaignId;
  return {
    team,
    phones,
    start: async (terms) =>
      ({ id: campaignId } = await owner.call('createCampaign', { ...OFFER, ...terms })),
    stop: () => owner.call('stopCampaign', { campaignId }),
    campaign: () => owner.call('getCampaign', { campaignId }),
    people: async (group) => (await owner.call('listRecipients', { campaignId, group })).items,
    texted: () => carrier.textsFrom(team.business.phoneNumber).map(({ to }) => to),
  };
}

/** Keeps the carrier's answer for this number back, so that the campaign stands still there. */
function pauseAt(phone) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const reached = new Promise((resolve) => {
    carrier.scripts.set(phone, (_text, accept) => {
      accept();
      resolve();
      return resumed;
    });
  });
  onTestFinished(resume);
  return { reached, resume };
}

test('Late opt-out', async () => {
  const { team, phones, start, campaign, people, texted } = await setUp(3);
  const pause = pauseAt(phones[0]);
  await start();
  await team.text(phones[1], 'STOP');
  pause.resume();

  await expect.poll(campaign).toMatchObject({ status: 'done', sentCount: 2, skippedCount: 1 });
  expect(texted()).toEqual([phones[0], phones[2]]);
  expect(await people('skipped')).toMatchObject([
    { phone: phones[1], reason: 'They opted out of texts.' },
  ]);
});

test('One bad number', async () => {
  const { phones, start, campaign, people, texted } = await setUp(10);
  const reason = 'This number is a landline.';
  carrier.scripts.set(phones[2], () => {
    throw new CarrierRefusal(reason, 'permanent');
  });
  await start();

  await expect.poll(campaign).toMatchObject({ status: 'done', sentCount: 9, failedCount: 1 });
  expect(texted()).toEqual(phones.toSpliced(2, 1));
  expect(await people('failed')).toMatchObject([{ phone: phones[2], reason }]);
});

test('Reply during a campaign', async () => {
  const { team, phones, start, stop, texted } = await setUp(401);
  const pause = pauseAt(phones[0]);
  await start();
  await pause.reached;
  const lead = await team.newLead();
  await team.owner.call('sendMessage', { conversationId: lead.id, body: 'On my way' });
  pause.resume();

  await expect.poll(() => texted().slice(0, 3)).toEqual([phones[0], lead.contactPhone, phones[1]]);
  await stop();
});

test('Late evening', async () => {
  const { team, phones, start, stop, campaign, people, texted } = await setUp(500);
  const periodAt = (instant) => openPeriod(textingHours.initial, team.business.timeZone, instant);
  const { closes } = periodAt(addTime(server.clock.now().toISOString(), DAY));
  const morning = periodAt(closes).opens;
  const pause = pauseAt(phones[19]);
  await server.visitor.dev('/clock', { now: addTime(closes, -3 * MINUTE) });
  const preview = await team.owner.call('previewCampaign', { ...OFFER, outsideHours: false });
  expect(preview).toMatchObject({ opensAt: null, pausesAt: closes });

  await start({ outsideHours: false });
  await pause.reached;
  await server.visitor.dev('/clock', { now: closes });
  pause.resume();
  const { conversationId: id } = (await people()).at(-1);
  await expect
    .poll(() => team.thread({ id }))
    .toMatchObject([{ status: 'queued', sendAt: morning }]);
  expect(await campaign()).toMatchObject({ sentCount: 20, queuedCount: 480, waitsUntil: morning });
  expect(texted()).toHaveLength(20);

  const inTheMorning = pauseAt(phones[20]);
  await server.visitor.dev('/clock', { now: morning });
  await inTheMorning.reached;
  expect(await campaign()).toMatchObject({ status: 'sending', waitsUntil: null });
  inTheMorning.resume();
  await expect.poll(() => texted().slice(0, 25)).toEqual(phones.slice(0, 25));
  await stop();
});

test('Stop withdraws the texts that have not gone, and counts the one on its way', async () => {
  const { phones, start, stop, campaign, people, texted } = await setUp(5);
  const pause = pauseAt(phones[1]);
  await start();
  await pause.reached;
  expect(await stop()).toMatchObject({ stoppedAt: expect.any(String), skippedCount: 3 });
  pause.resume();

  await expect.poll(campaign).toMatchObject({ status: 'done', sentCount: 2, skippedCount: 3 });
  expect(texted()).toEqual(phones.slice(0, 2));
  expect((await people('skipped'))[0].reason).toBe('The campaign was stopped.');
});

test('Restart', async () => {
  const script = new URL('../../../test/support/dying-server.ts', import.meta.url);
  const database = await createDatabase(inject('templateDatabase'));
  onTestFinished(() => database.drop());
  async function spawn() {
    const started = await spawnServer(database.url, script);
    onTestFinished(() => started.stop('SIGKILL'));
    return started;
  }

  const first = await spawn();
  const team = await createTeam(first);
  const phones = await addAudience(team, 50);
  const [{ id: contactId }] = (await team.owner.call('listContacts', { q: phones[19] })).items;
  await team.owner.call('updateContact', { contactId, name: 'Sam-00019, Fatal' });
  const { id: campaignId, recipientIds } = await team.owner.call('createCampaign', OFFER);
  expect(recipientIds[19]).toBe(contactId);
  await expect.poll(() => fetch(`${first.url}/health`).catch(() => 'dead')).toBe('dead');

  const owner = new Client((await spawn()).url, team.owner.token);
  await expect
    .poll(() => owner.call('getCampaign', { campaignId }))
    .toMatchObject({ status: 'done', sentCount: 50 });
  const { items } = await owner.dev('/texts');
  expect(items.map(({ to }) => to).sort()).toEqual(phones);
});
