import { createContext, use, useEffect, useId, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The verb of the action: "Remove", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface ToastOptions {
  action?: { label: string; onPress: () => unknown };
  failure?: boolean;
}

export interface Overlays {
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, options?: ToastOptions) => void;
  /** Returns the function that removes the outlet again. */
  addOutlet: (id: string) => () => void;
}

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export const OverlaysContext = createContext<Overlays | null>(null);
export const ShownOverlays = createContext<{ outletId?: string; content?: ReactNode }>({});

function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error('Questions and toasts need a <UiProvider> above them.');
  return overlays;
}

/** `if (await confirm({ title, confirmLabel })) …` */
export function useConfirm(): Overlays['confirm'] {
  return useOverlays().confirm;
}

export function useToast(): Overlays['toast'] {
  return useOverlays().toast;
}

/** Moves questions and toasts into a sheet, since nothing outside a modal can show above it. */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const { addOutlet } = useOverlays();
  const { outletId, content } = use(ShownOverlays);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return outletId === id ? content : null;
}
