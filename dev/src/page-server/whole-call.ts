import { phonesToRing } from '@sbm/server/calls/member-phones.ts';
import { receiveCallReport } from '@sbm/server/calls/reports.ts';
import { readAddress } from '@sbm/server/texting/addresses.ts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { callToBusiness } from '../stand-ins/calls/live-call.ts';
import { Switchboard } from '../stand-ins/calls/switchboard.ts';
import { checked } from '../stand-ins/dev-routes.ts';
import { handOutNumbers, type CallTools } from './member-phones.ts';

const wholeCall = z.object({
  id: z.string().min(1).max(200),
  from: z.string(),
  to: z.string(),
  answered: z.boolean().default(false),
  leavesMessage: z.boolean().default(false),
  seconds: z.int().min(0).max(86_400).default(30),
});

/** A customer's call from ring to end. If it is to be answered, a team without numbers gets some. */
export function addWholeCallRoute(dev: FastifyInstance, tools: CallTools): void {
  const transact = tools.server.transactAt(tools.clock);

  dev.post('/calls', async (request) => {
    const { id, from, to, answered, leavesMessage, seconds } = checked(wholeCall, request.body);
    const { businessId, phones } = await transact(
      { businessNumber: readAddress(to) },
      async (tx) => ({
        businessId: tx.business.id,
        phones: await phonesToRing(tx),
      }),
    );
    if (answered && phones.length === 0) await handOutNumbers(tools, businessId);

    const call = callToBusiness(id, to, from);
    const board = new Switchboard(call, tools.clock, (report) =>
      receiveCallReport(transact, report),
    );
    await board.announce();
    const member = call.legs[1];
    if (answered && member) {
      await board.make(member.phone, 'pick-up');
      await board.make(member.phone, 'press-key');
    }
    await board.timeOut();
    if (leavesMessage) await board.make(from, 'leave-message', seconds);
    await board.make(from, 'hang-up', seconds);
    return call;
  });
}
