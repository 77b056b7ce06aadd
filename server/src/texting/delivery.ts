import { toStorable, type TextStatus } from '@sbm/contract';
import { z } from 'zod';
import type { Tx } from '../database/tx.ts';
import type { DeliveryStatus } from './gateway.ts';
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

export interface Delivery {
  /** The carrier's id. */
  id: string;
  status: DeliveryStatus;
  reason?: string;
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
  return PROGRESS.indexOf(status) > PROGRESS.indexOf(text.status) ? status : text.status;
}

export async function applyDelivery(tx: Tx, text: Text, delivery: Delivery): Promise<void> {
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
}

function lockByProviderId(tx: Tx, providerId: string): Promise<Text | undefined> {
  return tx.db
    .selectFrom('texts')
    .selectAll()
    .where('providerId', '=', providerId)
    .forUpdate()
    .executeTakeFirst();
}

export async function recordDelivery(
  tx: Tx,
  delivery: Delivery,
  reference?: TextReference,
): Promise<void> {
  const text = await (reference ? lockText(tx, reference.id) : lockByProviderId(tx, delivery.id));
  if (!text) return;
  // After a retry, the earlier round matters only if it turns out to have arrived.
  if (reference && reference.round !== text.round && delivery.status !== 'delivered') return;
  await applyDelivery(tx, text, delivery);
}
