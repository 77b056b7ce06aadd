import { jobKind, seriesKind, type Job, type Series } from '@sbm/contract';
import type { Generated } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** `remindedFor` is the start that the last reminder named. */
    jobs: EntityColumns<Job> & { remindedFor: string | null };
    series: EntityColumns<Series, 'edition' | 'exceptions'> & { stem: Generated<string> };
  }
}

export const jobs = entityTable('jobs', jobKind);
export const allSeries = entityTable('series', seriesKind);
