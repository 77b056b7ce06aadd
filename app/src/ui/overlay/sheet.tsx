import type { ReactNode } from 'react';
import { DISCARD_CHANGES, OverlayOutlet, useConfirm } from './overlays';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  /** Leave it out where the sheet is only rendered while it is open. */
  open?: boolean;
  /** Asks before closing, so that nothing typed is lost. */
  changed?: boolean;
}

/** A bottom sheet on a phone, and a dialog at a desk. */
export function Sheet({ open = true, changed, onClose, ...frame }: SheetProps): ReactNode {
  const confirm = useConfirm();

  async function close(): Promise<void> {
    if (!changed || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return open && <SheetFrame {...frame} onClose={() => void close()} above={<OverlayOutlet />} />;
}
