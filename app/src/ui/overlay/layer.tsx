import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useIsDesk } from '../theme';
import type { LayerProps } from './layer-props';

/** How long a closed layer stays in the way of another that opens or closes, in milliseconds. */
export const LAYER_CLOSING: number = 0;

/** Covers the whole app for as long as it is rendered. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useIsDesk() ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
