import { createTeam, makeOneOfEverything, newPhone, signIn, startTestServer } from '@sbm/test';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();

async function archiveOf({ owner }) {
  const files = unzipSync((await owner.call('downloadArchive')).body);
  return { files, rows: (name) => parse(Buffer.from(files[name]), { columns: true, bom: true }) };
}

describe('the archive', () => {
  test("holds all of a business's work as ordinary files, and nothing of another's", async () => {
    const [team, other] = await Promise.all([createTeam(server), createTeam(server)]);
    const { jobId, mediaId } = await makeOneOfEverything(team, 'Juniper');
    await makeOneOfEverything(other, 'Foreign');
    await team.text(newPhone(), 'STOP');
    await team.newLead('=SUM(A1:A9)');

    const { files, rows } = await archiveOf(team);
    const includes = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);
    expect(rows('contacts.csv')).toEqual(includes({ Name: 'Juniper' }));
    expect(rows('team.csv')).toEqual(includes({ 'E-mail': team.owner.member.email }));
    expect(rows('opt-outs.csv')).toEqual(includes({ State: 'stopped' }));
    expect(rows('threads.csv')).toEqual(includes({ Kind: 'note', Text: 'Juniper' }));
    expect(rows('threads.csv')).toEqual(includes({ Direction: 'in', Text: "'=SUM(A1:A9)" }));
    expect(rows('jobs.csv')).toEqual(includes({ Id: jobId, Paid: '240' }));
    expect(rows('repeating-jobs.csv')).toEqual(includes({ Every: '1 week' }));
    expect(rows('payment-requests.csv')).toEqual(includes({ Amount: '120', Status: 'paid' }));
    expect(rows('payments.csv')).toHaveLength(2);
    expect(strFromU8(files[`docs/job-${jobId}.txt`])).toContain('[ ] Juniper');

    const { Files: picture } = rows('threads.csv').find(({ Files }) => Files.includes(mediaId));
    const { body } = await team.owner.call('getMedia', { mediaId });
    expect(Buffer.from(files[picture])).toEqual(Buffer.from(body));
    expect(
      Object.values(files)
        .map((bytes) => strFromU8(bytes))
        .join(),
    ).not.toContain('Foreign');
  });

  test('has each of many messages once, in the order of its thread', async () => {
    const team = await createTeam(server);
    await Promise.all([team.newLead('0'), team.newLead('0')]);
    await server.sql(
      `insert into messages (business_id, conversation_id, direction, body, status, created_at)
       select business_id, id, 'in', n, 'received', now() from generate_series(1, 1199) n, conversations
       where business_id = $1 order by n`,
      [team.business.id],
    );
    const thread = Array.from({ length: 1200 }, (_, n) => String(n));
    const { rows } = await archiveOf(team);
    expect(rows('threads.csv').map(({ Text }) => Text)).toEqual([...thread, ...thread]);
  });
});

describe('deleting a business', () => {
  test('releases its number, signs everyone out and leaves no row of it', async () => {
    const team = await createTeam(server, { name: "Zoë's Pools" });
    const neighbour = await createTeam(server);
    const lead = await neighbour.newLead();
    const colleague = await team.addMember();
    const { conversationId } = await makeOneOfEverything(team, 'Wintergreen');
    await team.owner.call('updateConversation', {
      conversationId,
      assigneeId: colleague.member.id,
    });

    await team.owner.call('deleteBusiness', { name: ' zoe’s pools' });

    expect(server.carrier.released).toEqual([team.business.phoneNumber]);
    expect((await colleague.attempt('getAccount')).status).toBe(401);
    for (const trace of ['Wintergreen', team.business.id, colleague.member.email]) {
      const tables = await server.tablesHolding(trace);
      expect(tables.filter((table) => table.startsWith('public.'))).toEqual([]);
    }
    expect(await neighbour.thread(lead)).toHaveLength(1);
  });

  test('changes nothing with another name, or while the carrier is down', async () => {
    const { owner, business } = await createTeam(server);
    expect(await owner.attempt('deleteBusiness', { name: 'Another' })).toMatchObject({
      body: { code: 'name_differs' },
    });
    await owner.dev('/faults', { carrier: 'down' });
    onTestFinished(() => owner.dev('/faults', { carrier: 'ok' }));
    expect((await owner.attempt('deleteBusiness', { name: business.name })).status).toBe(503);
    expect(await owner.call('getBusiness')).toMatchObject({ phoneNumber: business.phoneNumber });
  });
});

describe('a member', () => {
  test('deletes their account, and their address is nowhere', async () => {
    const team = await createTeam(server);
    const leaver = await team.addMember();
    const otherDevice = await signIn(server, leaver.member.email);
    await leaver.call('deleteAccount');

    expect((await otherDevice.attempt('getAccount')).status).toBe(401);
    const tables = await server.tablesHolding(leaver.member.email);
    expect(tables.filter((table) => table.startsWith('public.'))).toEqual([]);
    expect(await team.owner.attempt('deleteAccount')).toMatchObject({
      body: { code: 'last_owner' },
    });
  });

  test('signs out of their other devices, and stays on this one', async () => {
    const team = await createTeam(server);
    const colleague = await team.addMember();
    const otherDevice = await signIn(server, team.owner.member.email);
    await team.owner.call('signOutElsewhere');

    const statuses = [team.owner, colleague, otherDevice].map(
      async (client) => (await client.attempt('getAccount')).status,
    );
    expect(await Promise.all(statuses)).toEqual([200, 200, 401]);
  });
});
