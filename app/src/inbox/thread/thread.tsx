import { formatPhone, type Conversation } from '@sbm/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View } from 'react-native';
import { useTimeView } from '@/sync';
import {
  Button,
  Column,
  EmptyState,
  floatingShadow,
  loadNextPage,
  makeStyles,
  NextPage,
  NoItems,
  radius,
  space,
  useDrawDistance,
} from '@/ui';
import { PRESENCE_ROOM } from '../teamwork/presence-line';
import { ThreadLine, type TopicViews } from './thread-line';
import { threadRows, type ThreadRow } from './thread-rows';
import { useMarkRead } from './use-mark-read';
import { useMessages } from './use-messages';
import { NEAR_END, useThreadEnd } from './use-thread-end';

const FOLLOW_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

const FOLLOW_END_FROM_HIT = { ...FOLLOW_END, startRenderingFromBottom: false };

export interface ThreadHandle {
  showLatest: () => void;
}

export function Thread({
  conversation,
  hitAt,
  topics,
  ref,
}: {
  conversation: Conversation;
  /** The position of the message at which a search opened the thread. */
  hitAt: number | undefined;
  topics: TopicViews | undefined;
  ref: Ref<ThreadHandle>;
}): ReactNode {
  const styles = useStyles();
  const timeView = useTimeView();
  const drawDistance = useDrawDistance();
  const { messages, newer } = useMessages(conversation.id, hitAt);
  const { items, hasMore } = messages;
  const all = useMemo(() => threadRows(items, hasMore, timeView), [items, hasMore, timeView]);
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const { atEnd, noteEndInView, noteScroll, followGrowth } = useThreadEnd(list, {
    opensAtEnd: !hitAt,
    hasNewer: newer.hasMore,
  });
  const hit = all.find((row) => row.type !== 'day' && row.message.position === hitAt);
  // FlashList's `initialScrollIndex` can leave all below it blank when rows differ in height. So a
  // hit is first drawn at the top, and what came before it is added above, like an older page.
  const [isDrawn, setIsDrawn] = useState(false);
  const rows = hit && !isDrawn ? all.slice(all.indexOf(hit)) : all;

  useMarkRead(conversation, atEnd && items.some(({ id }) => id === conversation.lastInboundId));

  function finishOpening(): void {
    if (!hitAt) return;
    setIsDrawn(true);
    // A hit near the end opens without any scrolling.
    if (list.current?.computeVisibleIndices().endIndex === rows.length - 1) noteEndInView();
  }

  // A composer that grows, as with pictures, must not cover the newest text.
  function keepEndInView(): void {
    if (atEnd) list.current?.scrollToEnd({ animated: false });
  }

  function showLatest(): void {
    if (hitAt) router.setParams({ at: undefined });
    else list.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  const renderRow = useCallback(
    ({ item }: { item: ThreadRow }) => (
      <ThreadLine row={item} isHit={item === hit} topics={topics} timeView={timeView} />
    ),
    [hit, topics, timeView],
  );

  if (rows.length === 0) {
    const empty = (
      <EmptyState
        icon={MessageSquare}
        title="No texts yet"
        message={`What you write goes to ${formatPhone(conversation.contactPhone)}, from your business number.`}
      />
    );
    return <NoItems list={messages} empty={empty} />;
  }
  return (
    <Column grow onLayout={keepEndInView}>
      <FlashList
        // The first page may leave fewer rows, and a row measured after that would throw.
        key={String(messages.status === 'loading')}
        ref={list}
        role="group"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        drawDistance={drawDistance}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={
          hit ? (atEnd ? FOLLOW_END_FROM_HIT : undefined) : FOLLOW_END
        }
        onLoad={finishOpening}
        onEndReached={() => loadNextPage(newer)}
        ListFooterComponent={<NextPage list={newer} />}
        ListFooterComponentStyle={styles.end}
        onStartReached={() => rows === all && loadNextPage(messages)}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={followGrowth}
        ListHeaderComponent={<NextPage list={messages} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
      />
      {!atEnd && (
        <View style={styles.latest}>
          <Button
            compact
            icon={ArrowDown}
            label={conversation.unreadCount > 0 ? 'Unread text' : 'Latest'}
            variant={conversation.unreadCount > 0 ? 'primary' : 'quiet'}
            onPress={showLatest}
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  end: { minHeight: PRESENCE_ROOM },
  latest: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
