import type { CampaignPreview, RouteInput } from '@sbm/contract';
import { useState } from 'react';
import { useQuery, type Failure } from '@/sync';
import { useDebounced } from '@/ui';

export type CampaignInput = RouteInput<'previewCampaign'>;

export interface LivePreview {
  data: CampaignPreview | undefined;
  /** The data answers an earlier input, and stays so that nothing jumps while someone types. */
  isStale: boolean;
  error: Failure | undefined;
  retry: () => void;
}

/** An input of null asks nothing. */
export function usePreview(input: CampaignInput | null): LivePreview {
  const wanted = JSON.stringify(input);
  const asked = useDebounced(wanted);
  const { data, error, refetch } = useQuery('previewCampaign', JSON.parse(asked) as typeof input);
  const [last, setLast] = useState(data);
  const shown = input && !error ? (data ?? last) : undefined;
  if (shown !== last) setLast(shown);
  return {
    data: shown,
    isStale: wanted !== asked || !data,
    error: input ? error : undefined,
    retry: refetch,
  };
}
