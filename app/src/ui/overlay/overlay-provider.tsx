import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ConfirmDialog } from './confirm-dialog';
import {
  OverlaysContext,
  ShownOverlays,
  type Overlays,
  type Question,
  type ToastOptions,
} from './overlays';
import { Toast } from './toast';

const TOAST_MILLISECONDS = { plain: 4000, long: 8000 };

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [[question], setQuestions] = useState<OpenQuestion[]>([]);
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const [outlets, setOutlets] = useState<string[]>([]);

  const overlays = useMemo<Overlays>(
    () => ({
      confirm: (asked) =>
        new Promise((resolve) => setQuestions((open) => [...open, { ...asked, resolve }])),
      toast: (message, options) => {
        setToast({ message, ...options });
        AccessibilityInfo.announceForAccessibility(message);
      },
      addOutlet: (id) => {
        setOutlets((ids) => [...ids, id]);
        return () => setOutlets((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const length = toast.action || toast.failure ? 'long' : 'plain';
    const timer = setTimeout(() => setToast(undefined), TOAST_MILLISECONDS[length]);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(agreed: boolean): void {
    setQuestions((open) => open.filter((other) => other !== question));
    question?.resolve(agreed);
  }

  const outletId = outlets.at(-1);
  const content = (
    <>
      {toast && <Toast {...toast} onDismiss={() => setToast(undefined)} />}
      {question && <ConfirmDialog question={question} aboveSheet={!!outletId} onAnswer={answer} />}
    </>
  );
  return (
    <OverlaysContext value={overlays}>
      <ShownOverlays value={{ outletId, content }}>{children}</ShownOverlays>
      {!outletId && content}
    </OverlaysContext>
  );
}
