import { campaignKind, type Campaign, type RecipientGroup, type TextStatus } from '@sbm/contract';
import type { Generated } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns, Owned } from '../database/tables.ts';

declare module '../database/tables.ts' {
  interface Tables {
    campaigns: EntityColumns<Campaign, 'status' | `${RecipientGroup}Count`>;
    recipients: Owned & {
      textId: string;
      campaignId: string;
      place: number;
      /** Null once the contact is deleted: the counts stay. */
      contactId: string | null;
      status: Generated<TextStatus>;
      reason: string | null;
      sendAt: string | null;
      replied: Generated<boolean>;
      optedOut: Generated<boolean>;
    };
  }
}

export const campaigns = entityTable('campaigns', campaignKind);
