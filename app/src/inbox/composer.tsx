import {
  caption,
  consentWording,
  MAX_TEXT_LENGTH,
  whyNotTextable,
  type Conversation,
} from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useRef, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useDraft, useSync } from '@/sync';
import { insertWords } from '@/templates/insertion';
import {
  Column,
  IconButton,
  Inline,
  messageOf,
  Notice,
  Text,
  Unhurried,
  useColors,
  useHandler,
} from '@/ui';
import { useComposerStyles } from './composer-styles';
import type { ComposerMode } from './composer-tools';
import { PictureTray, useDraftPictures } from './draft-pictures';
import { ReplyTools } from './reply-tools';
import { useSeenReply } from './teamwork/use-seen-reply';
import { useComposerInput } from './use-composer-input';
import { useReplyFocus } from './use-reply-focus';

const COUNTED_FROM = MAX_TEXT_LENGTH - 200;

function LengthCounter({ length }: { length: number }): ReactNode {
  if (length < COUNTED_FROM) return null;
  const tooLong = length > MAX_TEXT_LENGTH;
  return (
    <Text variant="caption" align="right" color={tooLong ? 'danger' : 'muted'}>
      {tooLong && 'Too long: '}
      {length.toLocaleString('en-US')} / {MAX_TEXT_LENGTH.toLocaleString('en-US')}
    </Text>
  );
}

const SendButton = memo(function SendButton(props: {
  disabled: boolean;
  onPress: () => unknown;
}): ReactNode {
  return <IconButton keepsCursor label="Send" icon={SendHorizontal} variant="primary" {...props} />;
});

export function Composer({
  conversation,
  onMode,
  onSent,
}: {
  conversation: Conversation;
  onMode: (mode: ComposerMode) => void;
  onSent: () => void;
}): ReactNode {
  const { id, contactPhone, consent } = conversation;
  const styles = useComposerStyles();
  const colors = useColors();
  const sync = useSync();
  const [text, setText] = useDraft(id);
  const [refusal, setRefusal] = useState<string>();
  const input = useRef<TextInput>(null);
  const blocked = whyNotTextable(contactPhone, consent, 'personal');
  const { length } = text.trim();
  const pictures = useDraftPictures(id);
  const hasDraft = length > 0 || pictures.ids.length > 0;
  const canSend = !blocked && hasDraft && !pictures.isBusy;
  const seen = useSeenReply(conversation, !blocked && hasDraft);

  async function send(sendAt?: string): Promise<void> {
    if (!canSend) return;
    const pictureIds = pictures.ids;
    const problem = caption.safeParse(text).error?.issues[0]?.message;
    setRefusal(problem);
    if (problem) return;
    // Cleared first, so that a second tap finds nothing to send.
    setText('');
    pictures.remove(pictureIds);
    input.current?.focus();
    try {
      await sync.enqueue('sendMessage', {
        conversationId: id,
        body: text,
        pictureIds,
        sendAt,
        seen,
      });
      onSent();
    } catch (error) {
      setText(text);
      pictures.add(pictureIds);
      setRefusal(messageOf(error));
    }
  }

  const platformProps = useComposerInput({ input, text, onSend: () => void send() });
  useReplyFocus(input);

  const onSend = useHandler(send);
  const pickPictures = useHandler(pictures.pick);
  const addSavedReply = useHandler((words: string) => {
    setText(insertWords(text, words).text);
    // After the sheet has closed, since it hands the focus back to its button.
    requestAnimationFrame(() => input.current?.focus());
  });

  return (
    <Column gap="sm" style={styles.composer}>
      {!!blocked && <Notice tone="warning" icon={Ban} message={blocked} />}
      {!blocked && consent !== 'allowed' && <Notice message={consentWording[consent].meaning} />}
      {!!refusal && <Notice tone="danger" message={refusal} />}
      <PictureTray pictures={pictures} />
      {(!blocked || hasDraft) && (
        <Inline gap="sm" align="flex-end">
          <TextInput
            ref={input}
            multiline
            aria-label="Message"
            placeholder="Write a text"
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              setRefusal(undefined);
            }}
            style={styles.input}
            {...platformProps}
          />
          <SendButton disabled={!canSend} onPress={onSend} />
        </Inline>
      )}
      <LengthCounter length={length} />
      <Unhurried>
        <ReplyTools
          conversation={conversation}
          isBlocked={!!blocked}
          canSend={canSend}
          isPreparingPictures={pictures.isBusy}
          onMode={onMode}
          onPickPictures={pickPictures}
          onSavedReply={addSavedReply}
          onSendLater={onSend}
        />
      </Unhurried>
    </Column>
  );
}
