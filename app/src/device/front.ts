import { AppState } from 'react-native';

export function isInFront(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function onFrontChange(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
