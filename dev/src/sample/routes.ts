import type { FastifyInstance } from 'fastify';
import { aboutBusiness, checked } from '../stand-ins/dev-routes.ts';
import { fillTeam } from './fill-team.ts';
import { fillEarlierWeeks, fillWeek } from './fill-week.ts';
import type { SampleTools } from './week.ts';

export function addSampleRoutes(dev: FastifyInstance, tools: SampleTools): void {
  dev.post('/sample-week', async (request) => {
    await fillWeek(tools, checked(aboutBusiness, request.body).businessId);
    return {};
  });
  dev.post('/earlier-weeks', async (request) => {
    await fillEarlierWeeks(tools, checked(aboutBusiness, request.body).businessId);
    return {};
  });
  dev.post('/full-team', (request) =>
    fillTeam(tools, checked(aboutBusiness, request.body).businessId),
  );
}
