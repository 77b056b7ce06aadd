import { liveDocRoutes, serviceKey } from '@sbm/contract';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import { checklists, createChecklist, refuseSecondChecklist } from './checklists.ts';
import { editLiveDoc, getLiveDoc, shareLiveDoc, unshareLiveDoc } from './docs.ts';

export const liveDocHandlers: Handlers<typeof liveDocRoutes> = {
  getLiveDoc: (tx, _actor, { jobId }) => getLiveDoc(tx, jobId),
  editLiveDoc,
  shareLiveDoc,
  unshareLiveDoc,
  listChecklists: (tx, _actor, page) =>
    readPage(checklists.select(tx), liveDocRoutes.listChecklists, page),
  createChecklist,
  updateChecklist: (tx, _actor, { checklistId, service, items }) =>
    checklists
      .update(tx, checklistId, { service, items, serviceKey: service && serviceKey(service) })
      .catch(refuseSecondChecklist),
  async deleteChecklist(tx, _actor, { checklistId }) {
    await checklists.delete(tx, checklistId);
  },
};
