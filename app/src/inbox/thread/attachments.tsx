import {
  describeAttachments,
  HOUR,
  type Attachment,
  type Message,
  type TimeView,
} from '@sbm/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { PictureGrid } from '@/media';
import { useOutbox, useSync } from '@/sync';
import { useFiles } from '@/sync/use-files';
import { Button, Icon, Inline, makeStyles, radius, space, Text, useAction, useAttempt } from '@/ui';
import { useBackToDraft } from '../use-back-to-draft';

/** The server's last try comes a little after this. */
const RETRIED_FOR = 3 * HOUR;

const MISSING = ['fetching', 'failed', 'over_quota'] as const;

function explain(state: (typeof MISSING)[number], files: string, age: number): string {
  if (state === 'fetching') return `Receiving ${files}…`;
  if (state === 'over_quota')
    return `${files} not kept: this number passed its daily limit. Ask them to resend tomorrow.`;
  const next = age < RETRIED_FOR ? 'We’ll keep trying.' : 'Ask them to resend.';
  return `${files} could not be fetched. ${next}`;
}

function FileButton({ file: { id, name } }: { file: Attachment }): ReactNode {
  const styles = useStyles();
  const files = useFiles();
  const { run, running, failure } = useAction();
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={Download}
        label={name}
        spokenLabel={`Download ${name}`}
        busy={!!running}
        onPress={() => run('save', () => files.save('getMedia', { mediaId: id }))}
        style={styles.file}
      />
      {!!failure && (
        <Text role="alert" variant="small" color="danger">
          {failure}
        </Text>
      )}
    </>
  );
}

/** Takes back a text whose pictures will not get through, so that the texts behind it can go. */
function CancelUpload({ message }: { message: Message }): ReactNode {
  const { discardWrite } = useSync();
  const attempt = useAttempt();
  const backToDraft = useBackToDraft(message);
  const write = useOutbox().find(({ id }) => id === message.id);
  if (!write?.uploads?.length || write.refusal) return null;

  async function cancel(): Promise<void> {
    if (await attempt(discardWrite(message.id))) backToDraft();
  }

  return <Button compact variant="quiet" label="Cancel upload" onPress={cancel} />;
}

interface AttachmentsProps {
  message: Message;
  timeView: TimeView;
}

/** A text's pictures and other files, and what became of those that we do not have. */
export function Attachments({ message, timeView }: AttachmentsProps): ReactNode {
  const styles = useStyles();
  const { id, attachments, direction, createdAt } = message;
  const ready = attachments.filter(({ state }) => state === 'ready');
  const pictures = ready.filter(({ kind }) => kind === 'picture');
  const justify = direction === 'out' ? 'flex-end' : 'flex-start';
  return (
    <>
      {pictures.length > 0 && <PictureGrid key={id} pictures={pictures} justify={justify} />}
      {message.version === 0 && <CancelUpload message={message} />}
      {ready.map((file) => file.kind !== 'picture' && <FileButton key={file.id} file={file} />)}
      {MISSING.map((state) => {
        const files = describeAttachments(attachments.filter((file) => file.state === state));
        return (
          !!files && (
            <Inline key={state} gap="sm" style={styles.missing}>
              <Icon icon={state === 'fetching' ? Clock : CircleAlert} size={16} />
              <Text variant="small" color="muted" style={styles.words}>
                {explain(state, files, timeView.now - Date.parse(createdAt))}
              </Text>
            </Inline>
          )
        );
      })}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  file: { maxWidth: '82%', backgroundColor: colors.raised },
  missing: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.bubble,
  },
  words: { flexShrink: 1 },
}));
