import { conversationPath } from '@sbm/contract';
import { router } from 'expo-router';
import { Platform } from 'react-native';

/** Opens the screen in place of any other of its sort, so that Back leads to its tab's list. */
export function openAlert(path: string): void {
  const isConversation = path.startsWith(conversationPath(''));
  router.push(isConversation ? `${path}?reply=yes` : path, {
    dangerouslySingular: (screenName) => screenName,
    // For Android's own Back. In a browser the anchor would show in the address.
    withAnchor: Platform.OS !== 'web',
  });
}
