// What the job form holds, and how that becomes a job.
import {
  addDays,
  addTime,
  formatMoney,
  fromWallClock,
  jobDetails,
  MINUTE,
  repeatRule,
  shapeOf,
  toWallClock,
  typedMoney,
  whyNotAPeriod,
  type Job,
  type JobDetails,
  type Period,
  type RepeatRule,
  type TimeView,
  type WallClock,
} from '@sbm/contract';
import type { z } from 'zod';
import type { Form } from '@/ui';
import { clockAt, dateOf, minuteOfDay } from '../days';

export const USUAL_MINUTES = 60;
const USUAL_START = '09:00';
const BOOKABLE_HOURS = { first: 8, last: 16 };

/** What is known where a booking starts. */
export interface Known extends Partial<WallClock> {
  contactId?: string;
  assigneeId?: string | null;
}

const clock = shapeOf.object({ date: shapeOf.string(), time: shapeOf.string() });

const typedJob = jobDetails
  .pick({ service: true, assigneeId: true, address: true, notes: true, remind: true })
  .extend({
    contactId: shapeOf.string().min(1, 'Choose a contact.'),
    start: clock,
    end: clock,
    price: shapeOf
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(typedMoney.nullable())
      .pipe(jobDetails.shape.priceCents),
    /** The last two are monthly. */
    repeat: shapeOf.enum(['never', 'week', 'date', 'weekday']),
    every: shapeOf.string(),
    weekdays: shapeOf.array(shapeOf.int()),
    until: shapeOf.string().nullable(),
  });

export type JobValues = z.input<typeof typedJob>;

export interface Booking {
  contactId: string;
  details: JobDetails;
  repeat: RepeatRule | null;
}

export type JobForm = Form<JobValues, Booking>;

/** A time left as it was keeps its instant, be it with seconds or in an hour that comes twice. */
function instantOf(typed: WallClock, timeZone: string, before?: string): string | null {
  const shown = before && toWallClock(before, timeZone);
  const isKept = shown && shown.date === typed.date && shown.time === typed.time;
  return isKept ? before : fromWallClock(typed, timeZone);
}

/** Null until both ends are filled in and make sense. */
export function periodOf(
  values: Record<keyof Period, WallClock>,
  timeZone: string,
  job?: Job,
): Period | null {
  const start = instantOf(values.start, timeZone, job?.start);
  const end = instantOf(values.end, timeZone, job?.end);
  return start && end && !whyNotAPeriod({ start, end }) ? { start, end } : null;
}

export function endAfter(start: WallClock, minutes: number, timeZone: string): WallClock | null {
  const instant = fromWallClock(start, timeZone);
  return instant ? toWallClock(addTime(instant, minutes * MINUTE), timeZone) : null;
}

type RepeatValues = Pick<JobValues, 'repeat' | 'every' | 'weekdays' | 'until'>;

export function readRule({
  repeat,
  every,
  weekdays,
  until,
}: RepeatValues): z.ZodSafeParseResult<RepeatRule | null> {
  const days =
    repeat === 'week' ? { unit: 'week', weekdays } : { unit: 'month', monthlyBy: repeat };
  return repeatRule
    .nullable()
    .safeParse(repeat === 'never' ? null : { ...days, every: Number(every), until });
}

function valuesOfRule(rule: RepeatRule | null): RepeatValues {
  if (!rule) return { repeat: 'never', every: '1', weekdays: [], until: null };
  const { unit, monthlyBy, every, weekdays, until } = rule;
  return {
    repeat: unit === 'week' ? unit : monthlyBy,
    every: String(every),
    weekdays: unit === 'week' ? weekdays : [],
    until,
  };
}

export function isSameRule(a: RepeatRule | null, b: RepeatRule | null): boolean {
  return JSON.stringify(valuesOfRule(a)) === JSON.stringify(valuesOfRule(b));
}

export function jobShape(timeZone: string, job?: Job): z.ZodType<Booking, JobValues> {
  return typedJob.transform((values, context) => {
    function refuse(name: keyof JobValues, message = 'Give a date and a time.'): never {
      context.addIssue({ code: 'custom', path: [name], message });
      return shapeOf.NEVER;
    }
    const { contactId, price, repeat, every, weekdays, until, ...details } = values;
    const start = instantOf(values.start, timeZone, job?.start);
    const end = instantOf(values.end, timeZone, job?.end);
    if (!start || !end) return refuse(start ? 'end' : 'start');
    if (values.start.date < '2000') return refuse('start', 'Write the year with all four digits.');
    const fault = whyNotAPeriod({ start, end });
    if (fault) return refuse('end', fault);

    const rule = readRule(values);
    const [issue] = rule.error?.issues ?? [];
    if (issue) return refuse(issue.path[0] === 'until' ? 'until' : 'every', issue.message);
    return {
      contactId,
      details: { ...details, start, end, priceCents: price },
      repeat: rule.data ?? null,
    };
  });
}

/** The next whole hour of the working day, or else the next morning. */
function soonest({ now, timeZone }: TimeView): WallClock {
  const today = dateOf(now, timeZone);
  const hour = Math.floor(minuteOfDay(now, timeZone) / 60) + 1;
  if (hour > BOOKABLE_HOURS.last) return { date: addDays(today, 1), time: USUAL_START };
  return hour < BOOKABLE_HOURS.first
    ? { date: today, time: USUAL_START }
    : clockAt(today, hour * 60);
}

export function newJobValues(known: Known, view: TimeView): JobValues {
  const { contactId = '', assigneeId = null, date, time = USUAL_START } = known;
  const start = date ? { date, time } : soonest(view);
  const end = endAfter(start, USUAL_MINUTES, view.timeZone) ?? start;
  const blank = { service: '', address: '', price: '', notes: '', remind: true };
  return { ...blank, ...valuesOfRule(null), contactId, assigneeId, start, end };
}

export function typedPrice(priceCents: number | null): string {
  return priceCents === null ? '' : formatMoney(priceCents);
}

export function valuesOfJob(job: Job, rule: RepeatRule | null, timeZone: string): JobValues {
  const { contactId, service, assigneeId, address, notes, remind } = job;
  return {
    ...{ contactId, service, assigneeId, address, notes, remind },
    ...valuesOfRule(rule),
    start: toWallClock(job.start, timeZone),
    end: toWallClock(job.end, timeZone),
    price: typedPrice(job.priceCents),
  };
}
