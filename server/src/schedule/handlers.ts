import { scheduleRoutes } from '@sbm/contract';
import { contacts } from '../contacts/table.ts';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import { members } from '../team/members.ts';
import { createJob, deleteJob, updateJob, updateJobs } from './jobs.ts';
import { listJobs, listServices, unfinishedSeries } from './range.ts';
import { allSeries, jobs } from './tables.ts';
import { getJob } from './visits.ts';

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
  async listJobs(tx, _actor, input) {
    if (input.assigneeId) await members.get(tx, input.assigneeId);
    return listJobs(tx, input);
  },
  async listContactJobs(tx, _actor, input) {
    const { id } = await contacts.get(tx, input.contactId);
    const theirs = jobs.select(tx).where('contactId', '=', id);
    return readPage(theirs, scheduleRoutes.listContactJobs, input);
  },
  listSeries: (tx, _actor, page) => readPage(unfinishedSeries(tx), scheduleRoutes.listSeries, page),
  getSeries: (tx, _actor, { seriesId }) => allSeries.get(tx, seriesId),
  listServices,
  getJob: (tx, _actor, { jobId }) => getJob(tx, jobId),
  createJob,
  updateJob,
  updateJobs,
  deleteJob,
};
