import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { foldText } from '../core/text.ts';
import { serviceName } from '../schedule/job.ts';
import type { Block } from './doc.ts';

/** What the live doc of each new job of a service starts with. */
export const checklistKind = defineKind('checklist', {
  service: z.string(),
  items: z.array(z.string()),
  createdAt: z.iso.datetime(),
});

export type Checklist = EntityOf<typeof checklistKind>;

export const checklistDetails = z.object({
  service: serviceName,
  items: z
    .array(field.requiredText('An item', 500, 'An item cannot be empty.'))
    .min(1, 'Add at least one item.')
    .max(100, 'A checklist can have at most 100 items.'),
});

/** `AC tune-up` and `ac Tune up` are one service. */
export function serviceKey(service: string): string {
  return foldText(service) || service;
}

/** A fresh copy of the service's checklist, if it has one. */
export function startingBlocks(checklists: Checklist[], service: string): Block[] {
  const checklist = checklists.find((one) => serviceKey(one.service) === serviceKey(service));
  // Ids come from the words, so a tick made offline finds its item in a template changed since.
  const uses = new Map<string, number>();
  return (checklist?.items ?? []).map((text) => {
    const stem = text.replace(/\W/g, '').slice(0, 40);
    uses.set(stem, (uses.get(stem) ?? 0) + 1);
    return { id: `${stem}-${uses.get(stem)}`, kind: 'item', text, checked: false };
  });
}
