import { addTime, DAY, HOUR } from '@sbm/contract';
import { Client, createTeam, newPhone, spawnServer, startTestServer, Team } from '@sbm/test';
import { expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();

test('50 claims at the same instant, over two server processes, make exactly one job', async () => {
  const { business, owner } = await createTeam(server);
  const [canceller, ...people] = await Promise.all(
    Array.from({ length: 51 }, () =>
      owner.call('createContact', { phone: newPhone(), isCustomer: true }),
    ),
  );
  const start = addTime(new Date().toISOString(), 3 * DAY);
  const end = addTime(start, HOUR);
  const { id: jobId } = await owner.call('createJob', {
    contactId: canceller.id,
    service: 'Repair',
    start,
    end,
  });
  await owner.call('deleteJob', { jobId });
  const { id } = await owner.call('createCampaign', {
    kind: 'slot_promo',
    jobId,
    template: '{slot_time} is free',
    pastCustomers: true,
    outsideHours: true,
  });
  await expect
    .poll(() => owner.call('getCampaign', { campaignId: id }))
    .toMatchObject({ sentCount: 50 });

  const other = await spawnServer(server.databaseUrl);
  onTestFinished(() => other.stop());
  await Promise.all(
    people.map(async ({ phone }, place) => {
      const { url } = place % 2 ? server : other;
      if (place % 4 < 2) return new Team(business, new Client(url)).text(phone, 'YES');
      const [path] = /\/c\/slot\/\w+/.exec(server.carrier.textsTo(phone)[0].body);
      expect((await fetch(url + path, { method: 'POST' })).status).toBe(200);
    }),
  );

  const { items: jobs } = await owner.call('listJobs', { from: start, to: end });
  expect(jobs).toHaveLength(1);
  expect(await owner.call('getSlotOffer', { offerId: id })).toMatchObject({
    status: 'claimed',
    bookedJobId: jobs[0].id,
  });
  const { items: leads } = await owner.call('listConversations', { filter: 'leads', limit: 200 });
  expect(leads).toHaveLength(49);
  expect(leads.map(({ contactId }) => contactId)).not.toContain(jobs[0].contactId);
});
