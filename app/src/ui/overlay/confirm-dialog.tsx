import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../button';
import { Text } from '../text';
import type { Question } from './overlays';
import { SheetFrame } from './sheet-frame';

interface ConfirmDialogProps {
  question: Question;
  aboveSheet: boolean;
  onAnswer: (agreed: boolean) => void;
}

export function ConfirmDialog({ question, aboveSheet, onAnswer }: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  return (
    <SheetFrame
      title={title}
      stacked={aboveSheet}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            icon={danger ? TriangleAlert : undefined}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {!!message && <Text color="muted">{message}</Text>}
    </SheetFrame>
  );
}
