import type { CampaignPreview, RouteInput } from '@sbm/contract';
import { useState } from 'react';
import { useQuery, type Failure } from '@/sync';
import { useDebounced } from '@/ui';

export type CampaignInput = RouteInput<'previewCampaign'>;

export interface LivePreview {
  data: CampaignPreview | undefined;
  /** The template that the data was written from. */
  template: string | undefined;
  /** The data answers an earlier input, and stays so that nothing jumps while someone types. */
  isStale: boolean;
  error: Failure | undefined;
  retry: () => void;
}

/** An input of null asks nothing. */
export function usePreview(input: CampaignInput | null): LivePreview {
  const wanted = JSON.stringify(input);
  const asked = useDebounced(wanted);
  const question = JSON.parse(asked) as typeof input;
  const { data, error, refetch } = useQuery('previewCampaign', question);
  const [last, setLast] = useState({ data, template: question?.template });
  const shown = input && !error ? (data ?? last.data) : undefined;
  if (shown !== last.data) setLast({ data: shown, template: question?.template });
  return {
    ...last,
    isStale: wanted !== asked || !data,
    error: input ? error : undefined,
    retry: refetch,
  };
}
