import { commonPlaceholders } from '@sbm/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { CampaignForm } from './form/campaign-form';
import { BULK_DRAFT_KEY, useCampaignDraft } from './form/use-campaign-draft';
import { campaignPath, CAMPAIGNS_PATH } from './paths';

/** A `tag` in the address becomes the audience. */
export function BulkMessageScreen({ tag }: { tag?: string }): ReactNode {
  const kept = useCampaignDraft(BULK_DRAFT_KEY);
  const adopt = useEffectEvent((chosen: string) => {
    kept.change({ tags: [chosen], pastCustomers: false, everyone: false });
    // Left there, it would undo a later choice at each reload.
    router.setParams({ tag: undefined });
  });
  useEffect(() => {
    if (tag) adopt(tag);
  }, [tag]);

  return (
    <CampaignForm
      title="Bulk Message"
      back={CAMPAIGNS_PATH}
      kept={kept}
      placeholders={commonPlaceholders}
      onSent={(id) => router.replace(campaignPath(id))}
    />
  );
}
