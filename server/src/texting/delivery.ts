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

export async function recordDelivery(
  tx: Tx,
  delivery: Delivery,
  reference?: TextReference,
): Promise<void> {
  const reported = tx.db
    .selectFrom('texts')
    .selectAll()
    .where((eb) => eb.and(reference ? { id: reference.id } : { providerId: delivery.id }));
  if (delivery.cause === 'opted-out') {
    for (const { phone } of await reported.execute()) await lockPhone(tx, phone);
  }
  const text = await (reference
    ? lockText(tx, reference.id)
    : reported.forUpdate().executeTakeFirst());
  if (!text) return;
  // After a retry, the earlier round matters only if it turns out to have arrived.
  if (reference && reference.round !== text.round && delivery.status !== 'delivered') return;
  await applyDelivery(tx, text, delivery);
}
