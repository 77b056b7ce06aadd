import { toStorable, type TextStatus } from '@sbm/contract';
import { z } from 'zod';
import { movesForward } from '../core/progress.ts';
import type { Tx } from '../database/tx.ts';
import { decideConsent, lockPhone } from './consent.ts';
import type { DeliveryStatus, Failure } from './gateway.ts';
import { followRegistration } from './registration.ts';
import { changeTexts, lockText, type Text } from './texts.ts';

export interface TextReference {
  businessId: string;
  id: string;
  round: number;
}

const referenceParts = z.tuple([z.guid(), z.guid(), z.coerce.number()]);

export function writeReference({ businessId, id, round }: TextReference): string {
  return `${businessId}.${id}.${round}`;
}

export function readReference(reference: string | undefined): TextReference | undefined {
  const parts = referenceParts.safeParse(reference?.split('.')).data;
  return parts && { businessId: parts[0], id: parts[1], round: parts[2] };
}

export interface Delivery extends Failure {
  /** The carrier's id. */
  id: string;
  status: DeliveryStatus;
}

const PROGRESS: TextStatus[] = ['queued', 'sent', 'failed', 'delivered'];

/** A status only moves forward. One that we gave a text ourselves yields to any from the carrier. */
export function statusAfter(
  text: Pick<Text, 'status' | 'providerId'>,
  reported: DeliveryStatus,
): TextStatus {
  // Once the carrier has a text it has left our queue, whatever the carrier's own queue does.
  const status = reported === 'queued' ? 'sent' : reported;
  if (text.providerId === null) return status;
  return movesForward(PROGRESS, text.status, status) ? status : text.status;
}

async function applyDelivery(tx: Tx, text: Text, delivery: Delivery): Promise<void> {
  const status = statusAfter(text, delivery.status);
  if (status === text.status && text.providerId !== null) return;
  const reason =
    status === 'failed' ? toStorable(delivery.reason ?? 'The carrier could not deliver it.') : null;
  await changeTexts(tx, [text], {
    status,
    reason,
    providerId: delivery.id,
    unansweredSince: null,
    sendAt: null,
    sentAt: status === 'failed' ? null : (text.sentAt ?? tx.now),
  });
  await followRegistration(tx, text, delivery);
  // Dated to the sending, so that a START which they wrote since then still counts.
  if (delivery.cause === 'opted-out') {
    await decideConsent(tx, text.phone, 'stoppedAt', text.sentAt ?? tx.now);
  }
}

async function lockReported(tx: Tx, delivery: Delivery, id?: string): Promise<Text | undefined> {
  const isOptOut = delivery.cause === 'opted-out';
  if (id && !isOptOut) return lockText(tx, id);
  const reported = tx.db
    .selectFrom('texts')
    .selectAll()
    .where((eb) => eb.and(id ? { id } : { providerId: delivery.id }));
  // A number is locked before its texts.
  for (const { phone } of isOptOut ? await reported.execute() : []) await lockPhone(tx, phone);
  return reported.forUpdate().executeTakeFirst();
}

export async function recordDelivery(
  tx: Tx,
  delivery: Delivery,
  reference?: TextReference,
): Promise<void> {
  const text = await lockReported(tx, delivery, reference?.id);
  if (!text) return;
  // After a retry, the earlier round matters only if it turns out to have arrived.
  if (reference && reference.round !== text.round && delivery.status !== 'delivered') return;
  await applyDelivery(tx, text, delivery);
}
