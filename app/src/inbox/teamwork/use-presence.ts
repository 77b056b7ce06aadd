import { PRESENCE_FRAME, SECOND, type Presence } from '@sbm/contract';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { useIsInFront } from '@/device';
import { useConnection, useDraft, useSync } from '@/sync';
import { useDebounced } from '@/ui';

const REPEAT_EVERY = 10 * SECOND;
/** A phone that loses its signal says no goodbye. */
const FORGET_AFTER = 25 * SECOND;
const TYPING_PAUSE = 8 * SECOND;

/** Tells colleagues what I do in this thread, and answers with what they do in it. */
export function usePresence(conversationId: string): Presence[] {
  const sync = useSync();
  const isHere = [useIsFocused(), useIsInFront(), useConnection() === 'online'].every(Boolean);
  const [draft] = useDraft(conversationId);
  const isTyping = useDebounced(draft, TYPING_PAUSE) !== draft && !!draft;
  // Colleagues hear of it once the key or the sent text is drawn.
  const myState = useDeferredValue(isTyping ? 'typing' : 'looking');
  const [others, setOthers] = useState<(Presence & { heardAt: number })[]>([]);

  const tell = useEffectEvent((state: Presence['state'] = myState) => {
    // The next one makes up for one that is lost.
    sync.call('showPresence', { conversationId, state }).catch(() => undefined);
  });

  const hear = useEffectEvent((heard: Presence) => {
    if (heard.conversationId !== conversationId || heard.memberId === sync.memberId()) return;
    const isAnother = ({ memberId }: Presence): boolean => memberId !== heard.memberId;
    const stays = heard.state !== 'left';
    const news = stays ? [{ ...heard, heardAt: Date.now() }] : [];
    setOthers((known) => [...known.filter(isAnother), ...news]);
    // Someone who has just come doesn't know of me yet.
    if (isHere && stays && others.every(isAnother)) tell();
  });

  useEffect(
    () => sync.onEvent(({ type, data }) => type === PRESENCE_FRAME && hear(data as Presence)),
    [sync],
  );

  useEffect(() => {
    if (isHere) tell(myState);
    const timer = setInterval(() => {
      if (isHere) tell(myState);
      const oldest = Date.now() - FORGET_AFTER;
      setOthers((known) => known.filter(({ heardAt }) => heardAt > oldest));
    }, REPEAT_EVERY);
    return () => clearInterval(timer);
  }, [isHere, myState]);

  useEffect(() => (isHere ? () => tell('left') : undefined), [isHere]);

  return others;
}
