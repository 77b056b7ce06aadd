import { hire, mailDomain } from './hiring.ts';
import type { SampleWeek } from './week.ts';

const COLLEAGUES = ['Priya Nair', 'Luis Ortega', 'Tasha Greene', 'Owen Brandt'] as const;

/** `actAs(tx, week.idOf(colleague))` acts as one. */
export type Colleague = (typeof COLLEAGUES)[number] | 'the owner';

export async function addColleagues(week: SampleWeek): Promise<void> {
  const domain = await mailDomain(week.tools, week.business);
  for (const [index, name] of COLLEAGUES.entries()) {
    await week.step(`hire ${name}`, week.daysAgo(7, `09:${10 + index}`), (tx) =>
      hire(tx, week.tools, { id: week.idOf(name), name, domain }),
    );
  }
}
