import * as z from 'zod';
import type { Business } from '../business/business.ts';
import { defineSetting } from '../business/settings.ts';
import { currency, formatMoney, type Currency } from '../core/money.ts';
import { linkPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate, writeText, type Template } from '../templates/template.ts';
import type { PaymentRequest } from './request.ts';

export const businessCurrency = defineSetting<'currency', Currency>({
  name: 'currency',
  shape: currency,
  initial: 'USD',
});

export const PAYMENT_REMINDER_DAYS = 3;

export const paymentReminders = defineSetting({
  name: 'paymentReminders',
  shape: z.boolean(),
  initial: true,
});

const aboutRequest = {
  placeholders: [
    { name: 'amount', label: 'Amount', example: '$120.00' },
    { name: 'description', label: 'Description', example: 'Tune-up' },
    linkPlaceholder,
  ],
  needs: ['link'],
};

export const paymentRequestText = defineTemplate({
  name: 'paymentRequestText',
  title: 'Payment request',
  when: 'Goes when you request a payment.',
  initial: 'Hi {first_name}, {business_name} requests {amount} for {description}. Pay here: {link}',
  initialForHealthcare: 'Hi {first_name}, {business_name} requests {amount}. Pay here: {link}',
  ...aboutRequest,
});

export const paymentReminderText = defineTemplate({
  name: 'paymentReminderText',
  title: 'Payment reminder',
  when: `Goes by itself, once, if a request is unpaid after ${PAYMENT_REMINDER_DAYS} days.`,
  initial:
    'Hi {first_name}, a friendly reminder from {business_name} that {amount} is still open. You can pay here: {link}',
  ...aboutRequest,
});

export function writeRequestText(
  business: Business,
  template: Template,
  request: Pick<PaymentRequest, 'contactName' | 'amountCents' | 'description' | 'linkUrl'>,
): string {
  return writeText(business, template, request.contactName, {
    amount: formatMoney(request.amountCents),
    description: request.description,
    link: request.linkUrl,
  });
}
