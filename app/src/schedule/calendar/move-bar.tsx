import { overlapsOf, textAboutChange, type Job } from '@sbm/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useBusiness, useEntity, useSync, useTimeView } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import {
  Button,
  Column,
  hairline,
  Icon,
  IconButton,
  Inline,
  makeStyles,
  Sheet,
  space,
  Text,
  useAttempt,
  useToast,
} from '@/ui';
import { formatPeriod } from '../days';
import { customerOf, titleOf } from '../names';
import type { Crew } from '../use-crew';
import { MOVING_HINT } from './drag-area';
import { useMoves, type Move } from './use-moves';

function AfterMove({ move, onDone }: { move: Move; onDone: () => void }): ReactNode {
  const { enqueue } = useSync();
  const { undo } = useMoves();
  const attempt = useAttempt();
  const toast = useToast();
  const [showsText, setShowsText] = useState(false);
  const { conversationId, contactId } = move.after;
  const contact = useEntity('getContact', { contactId }).entity;
  const body = textAboutChange(useBusiness(), move.before, move.after);

  async function finish(work: Promise<unknown>, outcome: string): Promise<void> {
    onDone();
    if (await attempt(work)) toast(outcome);
  }

  return (
    <>
      {!!body && !contact?.optedOut && (
        <Button
          compact
          variant="link"
          label="Text the customer"
          onPress={() => setShowsText(true)}
        />
      )}
      <Button
        compact
        variant="quiet"
        label="Undo"
        icon={Undo}
        onPress={() => finish(undo([move]), 'The job is back where it was')}
      />
      <IconButton compact label="Dismiss" icon={X} onPress={onDone} />
      {showsText && !!body && (
        <Sheet
          title={`Text ${customerOf(move.after)}`}
          onClose={() => setShowsText(false)}
          footer={
            <Button
              label="Send text"
              onPress={() =>
                finish(enqueue('sendMessage', { conversationId, body }), 'Your text is on its way')
              }
            />
          }
        >
          <TextPreview body={body} />
        </Sheet>
      )}
    </>
  );
}

interface MoveBarProps {
  /** The drag under way, or the one just dropped. */
  move: Move | undefined;
  isDropped: boolean;
  jobs: Job[];
  crew: Crew;
  onDone: () => void;
}

/** The line under a desk's calendar. It says where a drag leads, and then offers to undo or tell. */
export function MoveBar({ move, isDropped, jobs, crew, onDone }: MoveBarProps): ReactNode {
  const styles = useStyles();
  const timeView = useTimeView();
  const overlaps = move ? overlapsOf(move.after, jobs) : [];

  function describe({ before, after }: Move): string {
    const verb = before.start === after.start ? 'Reassigned' : 'Moved';
    const where = `${formatPeriod(after, timeView)}, ${crew.find(after.assigneeId).name}`;
    const what = `${after.seriesId ? 'this visit of ' : ''}${titleOf(after)}`;
    return isDropped
      ? `${verb} ${what}: ${where}`
      : `${where}. Let go or press Enter to drop it, or Esc to leave it.`;
  }

  return (
    <Inline gap="xs" style={[styles.bar, move && styles.active]}>
      <Column grow role="status" aria-live="polite">
        <Text variant={move ? 'label' : 'small'} color={move ? 'text' : 'muted'} numberOfLines={1}>
          {move ? describe(move) : MOVING_HINT}
        </Text>
        {overlaps.length > 0 && (
          <Inline gap="xs">
            <Icon icon={TriangleAlert} color="warning" size={14} />
            <Text variant="caption" color="warning" numberOfLines={1} style={styles.overlaps}>
              Overlaps {overlaps.map(titleOf).join(', ')}
            </Text>
          </Inline>
        )}
      </Column>
      {move && isDropped && <AfterMove move={move} onDone={onDone} />}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: 46,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderTopWidth: hairline,
    borderColor: colors.line,
  },
  active: { backgroundColor: colors.accentSoft },
  overlaps: { flex: 1 },
}));
