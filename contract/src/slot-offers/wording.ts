import { linkPlaceholder, usesPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate } from '../templates/template.ts';

const slotTime = { name: 'slot_time', label: 'Slot time', example: 'Fri, Mar 12 at 9:00 AM' };
const service = { name: 'service', label: 'Service', example: 'Tune-up' };

export const offerText = defineTemplate({
  name: 'offerText',
  title: 'Slot offer',
  when: 'What Promote this slot starts with.',
  initial:
    'Hi {first_name}, {business_name} has an opening on {slot_time}. Reply YES to take it, or book it here: {link}',
  placeholders: [slotTime, service, linkPlaceholder],
});

export const slotBookedText = defineTemplate({
  name: 'slotBookedText',
  title: 'Slot booked',
  when: 'Goes by itself to whoever claims an offered slot first.',
  initial: 'It is yours, {first_name}! You are booked with {business_name} on {slot_time}.',
  placeholders: [slotTime],
  needs: ['slot_time'],
});

export const slotTakenText = defineTemplate({
  name: 'slotTakenText',
  title: 'Slot taken',
  when: 'Goes by itself to anyone who replies YES too late.',
  initial:
    'Sorry, {slot_time} was just taken. {business_name} will be in touch to find you another time.',
  placeholders: [slotTime],
});

/** Whatever its sender wrote, an offer says when it is and how to take it. */
export function completeOffer(template: string): string {
  const time = usesPlaceholder(template, 'slot_time') ? '' : '\nWhen: {slot_time}';
  const how = /\breply\W+yes\b/i.test(template) ? 'Or book' : 'Reply YES, or book';
  const link = usesPlaceholder(template, 'link') ? '' : `\n${how} it here: {link}`;
  return template + time + link;
}
