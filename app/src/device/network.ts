import { addNetworkStateListener } from 'expo-network';

export const network = {
  onChange(listener: () => void): () => void {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
