import { formatMoney, matchesSearch, type RouteOutput } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useQuery } from '@/sync';
import { useIsDesk } from '@/ui';
import { formatLength } from '../days';
import { Suggestions } from './suggestions';

export type Suggestion = RouteOutput<'listServices'>['items'][number];

const MOST_SHOWN = { desk: 4, phone: 12 };

interface ServiceSuggestionsProps {
  typed: string;
  onPick: (suggestion: Suggestion) => void;
}

/** Services booked before that match what is typed. They go once one is chosen. */
export function ServiceSuggestions({ typed, onPick }: ServiceSuggestionsProps): ReactNode {
  const isDesk = useIsDesk();
  const [settled, setSettled] = useState(typed || undefined);
  const shown = (useQuery('listServices', {}).data?.items ?? [])
    .filter(({ service }) => matchesSearch([service], typed.trim()))
    .slice(0, isDesk ? MOST_SHOWN.desk : MOST_SHOWN.phone);
  if (typed === settled) return null;

  const choices = shown.map((suggestion) => {
    const { service, minutes, priceCents } = suggestion;
    return {
      title: service,
      detail: formatLength(minutes) + (priceCents === null ? '' : ` · ${formatMoney(priceCents)}`),
      onPress(): void {
        setSettled(service);
        onPick(suggestion);
      },
    };
  });
  return <Suggestions label="Services used before" choices={choices} />;
}
