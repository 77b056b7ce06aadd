// iOS changes one modal at a time. It drops one that opens while another is closing, and of two
// that close together it leaves one behind, unseen, to swallow every touch.
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Modal, StyleSheet, useAnimatedValue, View } from 'react-native';
import type { LayerProps } from './layer-props';

/** An unmounted modal reports no end to its closing. Without an animation, that takes a frame or two. */
export const LAYER_CLOSING = 100;
const FADE_IN = { toValue: 1, duration: 150, useNativeDriver: true };

let lastClosedAt = 0;

function useTurnToOpen(): boolean {
  const [isTurn, setIsTurn] = useState(false);
  useEffect(() => {
    const isAnotherClosing = Math.abs(Date.now() - lastClosedAt) < LAYER_CLOSING;
    const timer = setTimeout(() => setIsTurn(true), isAnotherClosing ? LAYER_CLOSING : 0);
    return () => {
      clearTimeout(timer);
      lastClosedAt = Date.now();
    };
  }, []);
  return isTurn;
}

function ModalLayer({ onClose, children }: LayerProps): ReactNode {
  const opacity = useAnimatedValue(0);
  return (
    <Modal
      transparent
      visible={useTurnToOpen()}
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => Animated.timing(opacity, FADE_IN).start()}
      onRequestClose={onClose}
    >
      <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>
    </Modal>
  );
}

export function Layer(props: LayerProps): ReactNode {
  if (!props.stacked) return <ModalLayer {...props} />;
  return (
    <View aria-modal collapsable={false} style={StyleSheet.absoluteFill}>
      {props.children}
    </View>
  );
}
