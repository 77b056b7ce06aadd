import { formatSpan, isTextable, messagePosition, type Conversation } from '@sbm/contract';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { NamePrompt } from '@/contacts';
import { useEntity, useTimeView } from '@/sync';
import {
  AboveKeyboard,
  AfterFirstFrame,
  Column,
  ErrorState,
  hairline,
  IconButton,
  Inline,
  LAYER_CLOSING,
  LoadingState,
  makeStyles,
  Screen,
  Sheet,
  space,
  Unhurried,
  useDebounced,
  useGoBack,
  useIsDesk,
  useToast,
} from '@/ui';
import { ActionBar } from './action-bar';
import { Composer } from './composer';
import type { ComposerMode } from './composer-tools';
import { CloseButton, ConversationActions } from './conversation-actions';
import { filterInAddress, withFilter } from './list/filters';
import { customerName, useAssigneeName } from './names';
import { ConversationMenu } from './teamwork/conversation-menu';
import { NoteComposer } from './teamwork/note-composer';
import { PresenceLine } from './teamwork/presence-line';
import { Thread, type ThreadHandle } from './thread/thread';
import type { TopicViews } from './thread/thread-line';

/** In a narrower window, the customer pane would squeeze the thread. */
const PANE_FROM = 1140;

interface Slots {
  /** More `ActionButton`s, which stand before the inbox's own. */
  actions?: (conversation: Conversation) => ReactNode;
  /** Banners between the thread and the action bar. */
  notices?: (conversation: Conversation) => ReactNode;
  topics?: TopicViews;
  /** The customer pane in a wide window, which is otherwise a sheet. */
  details: (conversation: Conversation) => ReactNode;
}

function OpenConversation({
  conversation,
  inbox,
  actions,
  notices,
  topics,
  details,
}: Slots & { conversation: Conversation; inbox: string }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const hasPane = useWindowDimensions().width >= PANE_FROM;
  const leave = useGoBack(inbox);
  const assignee = useAssigneeName(conversation, 'you');
  const { now } = useTimeView();
  const thread = useRef<ThreadHandle>(null);
  const showLatest = (): void => thread.current?.showLatest();
  const hitAt = messagePosition.safeParse(useLocalSearchParams().at).data;
  const [mode, setMode] = useState<ComposerMode>('text');
  const [showsDetails, setShowsDetails] = useState(false);
  // A link in the sheet, or in one above it that closes first, leads to another screen.
  const isFocused = useDebounced(useIsFocused(), LAYER_CLOSING);
  if (!isFocused && showsDetails) setShowsDetails(false);
  const { contactPhone, assigneeId, status, waitingSince } = conversation;
  // A phone's header has no room for it beside a name.
  const wait =
    (isDesk || !assigneeId) &&
    waitingSince &&
    `Waiting ${formatSpan(now - Date.parse(waitingSince))}`;
  const assignment = assigneeId ? assignee && `Assigned to ${assignee}` : 'Unassigned';

  return (
    <Inline grow align="stretch">
      <Screen
        title={customerName(conversation)}
        subtitle={status === 'closed' ? 'Closed' : [wait, assignment].filter(Boolean).join(' · ')}
        back={isDesk ? undefined : inbox}
        actions={
          <Inline gap="xs" style={isDesk && styles.deskActions}>
            <CloseButton conversation={conversation} onClosed={isDesk ? undefined : leave} />
            {!hasPane && (
              <IconButton
                label="Customer details"
                icon={Info}
                onPress={() => setShowsDetails(true)}
              />
            )}
            <ConversationMenu conversation={conversation} leave={leave} />
          </Inline>
        }
      >
        <NamePrompt contactId={conversation.contactId} />
        <AboveKeyboard>
          <Column grow style={styles.thread}>
            <Thread
              key={hitAt}
              ref={thread}
              conversation={conversation}
              hitAt={hitAt}
              topics={topics}
            />
            <AfterFirstFrame>
              <PresenceLine conversationId={conversation.id} />
            </AfterFirstFrame>
          </Column>
          <View>
            {notices?.(conversation)}

            <ActionBar>
              {isTextable(contactPhone) && actions?.(conversation)}
              <ConversationActions conversation={conversation} />
            </ActionBar>

            {mode === 'note' ? (
              <NoteComposer
                conversationId={conversation.id}
                onMode={setMode}
                onAdded={showLatest}
              />
            ) : (
              <Composer conversation={conversation} onMode={setMode} onSent={showLatest} />
            )}
          </View>
        </AboveKeyboard>
      </Screen>
      {hasPane ? (
        <View role="complementary" aria-label="Customer details" style={styles.pane}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.paneContent}
          >
            <AfterFirstFrame>{details(conversation)}</AfterFirstFrame>
          </ScrollView>
        </View>
      ) : (
        <Sheet title="Customer details" open={showsDetails} onClose={() => setShowsDetails(false)}>
          {details(conversation)}
        </Sheet>
      )}
    </Inline>
  );
}

interface ConversationScreenProps extends Slots {
  id: string;
  /** The Inbox's filter, as the address gives it. */
  filter?: string;
}

export function ConversationScreen({ id, filter, ...slots }: ConversationScreenProps): ReactNode {
  const { entity, status, error, retry } = useEntity('getConversation', { conversationId: id });
  const inbox = withFilter('/inbox', filterInAddress(filter));
  const isDesk = useIsDesk();
  const leave = useGoBack(inbox);
  const toast = useToast();
  const mustLeave = useIsFocused() && status === 'gone';

  useEffect(() => {
    if (!mustLeave) return;
    toast('That conversation no longer exists.');
    leave();
  }, [mustLeave, toast, leave]);

  if (entity) {
    // The thread reads its texts itself, so a new one is drawn before all that it changes around it.
    return (
      <Unhurried key={id}>
        <OpenConversation conversation={entity} inbox={inbox} {...slots} />
      </Unhurried>
    );
  }
  return (
    <Screen sunken title="Conversation" back={isDesk ? undefined : inbox}>
      {status === 'error' ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  deskActions: { paddingRight: space.sm },
  thread: { borderBottomWidth: hairline, borderColor: colors.line, backgroundColor: colors.sunken },
  pane: {
    width: 296,
    borderLeftWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  paneContent: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xl },
}));
