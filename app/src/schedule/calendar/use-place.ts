import { shapeOf } from '@sbm/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useMe, useTimeView } from '@/sync';
import { useIsDesk } from '@/ui';
import { dateOf } from '../days';
import type { Crew } from '../use-crew';

export const EVERYONE = 'everyone';

/** What the calendar shows. It is kept in the address. */
export interface Place {
  view: 'day' | 'week';
  date: string;
  /** A member's id, `NOBODY` or `EVERYONE`. */
  member: string;
}

/** Also false of the years that a date passes through while it is typed. */
function isCalendarDate(date: string | undefined): date is string {
  return shapeOf.iso.date().startsWith('2').safeParse(date).success;
}

export function usePlace(crew: Crew): {
  place: Place;
  today: string;
  goTo: (place: Partial<Place>) => void;
} {
  const asked = useLocalSearchParams<Partial<Record<keyof Place, string>>>();
  const navigation = useNavigation<{ setParams: (place: Partial<Place>) => void }>();
  const { now, timeZone } = useTimeView();
  const me = useMe();
  const isTechnician = !useIsDesk() && me.role !== 'owner';
  const today = dateOf(now, timeZone);
  const choices = [EVERYONE, ...crew.options.map(({ value }) => value)];
  return {
    today,
    place: {
      view: asked.view === 'week' ? 'week' : 'day',
      date: isCalendarDate(asked.date) ? asked.date : today,
      member: choices.find((one) => one === asked.member) ?? (isTechnician ? me.id : EVERYONE),
    },
    // Today is left out of the address, so that an app left open overnight shows the new day.
    goTo: useCallback(
      (place) => navigation.setParams(place.date === today ? { ...place, date: undefined } : place),
      [navigation, today],
    ),
  };
}
