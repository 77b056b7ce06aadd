import * as z from 'zod';
import type { Business } from '../business/business.ts';
import { defineSetting } from '../business/settings.ts';
import { formatAppointment } from '../core/time.ts';
import { defineTemplate, writeText, type Template } from '../templates/template.ts';
import type { Job } from './job.ts';

export const JOB_TOPIC = 'job';
export const REMINDER_TOPIC = 'reminder';

const aboutJob = {
  placeholders: [
    { name: 'job_time', label: 'Job time', example: 'Fri, Mar 12 at 9:00 AM' },
    { name: 'service', label: 'Service', example: 'Tune-up' },
  ],
  needs: ['job_time'],
};

export const bookedText = defineTemplate({
  name: 'bookedText',
  title: 'Job booked',
  when: 'Offered when you book a job.',
  initial: 'Hi {first_name}, you are booked with {business_name}: {service}, {job_time}.',
  initialForHealthcare: 'Hi {first_name}, you are booked with {business_name} on {job_time}.',
  ...aboutJob,
});

export const movedText = defineTemplate({
  name: 'movedText',
  title: 'Job moved',
  when: 'Offered when you move a job.',
  initial: 'Hi {first_name}, your appointment with {business_name} has moved to {job_time}.',
  ...aboutJob,
});

export const cancelledText = defineTemplate({
  name: 'cancelledText',
  title: 'Job cancelled',
  when: 'Offered when you cancel a job.',
  initial:
    'Hi {first_name}, your appointment with {business_name} on {job_time} is cancelled. Text us to find another time.',
  ...aboutJob,
});

export const seriesMovedText = defineTemplate({
  name: 'seriesMovedText',
  title: 'Repeating job moved',
  when: 'Offered when you move a visit and those that follow it.',
  initial:
    'Hi {first_name}, your regular appointment with {business_name} has a new time, starting {job_time}.',
  ...aboutJob,
});

export const seriesCancelledText = defineTemplate({
  name: 'seriesCancelledText',
  title: 'Repeating job cancelled',
  when: 'Offered when you cancel a visit and those that follow it.',
  initial:
    'Hi {first_name}, your appointment with {business_name} on {job_time} is cancelled, and so are the regular ones after it. Text us to book again.',
  ...aboutJob,
});

export const reminderText = defineTemplate({
  name: 'reminderText',
  title: 'Reminder',
  when: 'Goes by itself before a job. A YES marks the job confirmed.',
  initial:
    'Hi {first_name}, a reminder from {business_name}: {service}, {job_time}. Reply YES to confirm, or text us to change it.',
  initialForHealthcare:
    'Hi {first_name}, a reminder of your appointment with {business_name} on {job_time}. Reply YES to confirm, or text us to change it.',
  ...aboutJob,
});

export const MAX_REMINDER_DAYS = 7;
const BAD_DAYS = `Remind from 1 to ${MAX_REMINDER_DAYS} days before, or give 0 for never.`;

/** How many days before a job its reminder goes. 0 turns reminders off. */
export const reminderDays = defineSetting({
  name: 'reminderDays',
  shape: z.int(BAD_DAYS).min(0, BAD_DAYS).max(MAX_REMINDER_DAYS, BAD_DAYS),
  initial: 1,
});

type Described = Pick<Job, 'contactName' | 'service' | 'start' | 'status'>;

export function writeJobText(business: Business, template: Template, job: Described): string {
  return writeText(business, template, job.contactName, {
    job_time: formatAppointment(job.start, business.timeZone),
    service: job.service,
  });
}

export type JobNews = 'booked' | 'moved' | 'cancelled';

/** What a change means to the people who expect the job. */
export function newsOf(before: Described | undefined, job: Described): JobNews | null {
  const wasOn = before && before.status !== 'cancelled';
  if (job.status === 'cancelled') return wasOn ? 'cancelled' : null;
  if (!wasOn) return 'booked';
  return before.start === job.start ? null : 'moved';
}

/** The text that `textCustomer` sends for this change, or null if there is nothing to tell. */
export function textAboutChange(
  business: Business,
  before: Described | undefined,
  job: Described,
  following = false,
): string | null {
  const news = newsOf(before, job);
  const wordings = {
    booked: bookedText,
    moved: following ? seriesMovedText : movedText,
    cancelled: following ? seriesCancelledText : cancelledText,
  };
  return news && writeJobText(business, wordings[news], job);
}
