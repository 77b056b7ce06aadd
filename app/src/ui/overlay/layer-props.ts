import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  onClose: () => void;
  /** It stands directly in another layer, as a question above a sheet does. */
  stacked?: boolean;
  children: ReactNode;
}
