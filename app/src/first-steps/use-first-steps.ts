import {
  businessHours,
  formatPhone,
  readSetting,
  showsFirstSteps,
  type Conversation,
} from '@sbm/contract';
import { useEffect } from 'react';
import { useRinging } from '@/calls/use-ringing';
import { useBusiness, useList, useListHas, useMe, useQuery, useSync } from '@/sync';
import { useToast } from '@/ui';

export interface Step {
  title: string;
  /** What the owner gains by it. */
  gain: string;
  isDone: boolean;
  /** The screen on which it is done. Texting the number happens outside the app. */
  path?: string;
}

export function useHasFirstSteps(): boolean {
  const isOwner = useMe().role === 'owner';
  return readSetting(useBusiness(), showsFirstSteps) && isOwner;
}

function hasInboundText({ lastInboundId }: Conversation): boolean {
  return !!lastInboundId;
}

/** Each is ticked by the state of the business, whoever brought that about and wherever. */
function useTickedSteps(): Step[] {
  const business = useBusiness();
  const isTextedInOpen = useListHas('listConversations', { filter: 'all' }, hasInboundText);
  const isTextedInClosed = useListHas('listConversations', { filter: 'closed' }, hasInboundText);
  const invites = useList('listInvites', {}).items;
  const ringing = useRinging() ?? [];
  const payouts = useQuery('getPayoutStatus', {}).data;
  return [
    {
      title: 'Text your number',
      gain: `Text ${formatPhone(business.phoneNumber ?? '')} from your own phone, and watch it arrive.`,
      isDone: isTextedInOpen || isTextedInClosed,
    },
    {
      title: 'Have calls ring your phone',
      gain: 'Until then, callers get voicemail.',
      isDone: ringing.length > 0,
      path: '/settings/calls',
    },
    {
      title: 'Import your customers',
      gain: 'See by name who is texting.',
      isDone: business.hasImported,
      path: '/contacts/import',
    },
    {
      title: 'Invite your team',
      gain: 'Everyone shares this inbox.',
      isDone: business.memberCount > 1 || invites.length > 0,
      path: '/settings/team',
    },
    {
      title: 'Set your hours',
      gain: 'Late texts get an away reply.',
      isDone: readSetting(business, businessHours) !== null,
      path: '/settings/business-hours',
    },
    {
      title: 'Add your review link',
      gain: 'Each payment asks for a review.',
      isDone: business.reviewUrl !== null,
      path: '/settings/reviews',
    },
    {
      title: 'Connect payouts',
      gain: 'Get paid by a link in a text.',
      isDone: payouts?.status === 'ready',
      path: '/settings/billing',
    },
  ];
}

export function useFirstSteps(): Step[] {
  const { call } = useSync();
  const toast = useToast();
  const steps = useTickedSteps();
  const isFinished = steps.every(({ isDone }) => isDone);

  // Recorded, so that undoing a step months later does not bring the list back.
  useEffect(() => {
    if (!isFinished) return;
    toast('Your business is all set up');
    void Promise.allSettled([call('updateSettings', { showsFirstSteps: false })]);
  }, [isFinished, call, toast]);
  return steps;
}

export function progressOf(steps: Step[]): { label: string; fraction: number } {
  const done = steps.filter(({ isDone }) => isDone).length;
  return { label: `${done} of ${steps.length} done`, fraction: done / steps.length };
}
