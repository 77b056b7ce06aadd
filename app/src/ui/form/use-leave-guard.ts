import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { DISCARD_CHANGES, useConfirm } from '../overlay/overlays';
import { useUnloadWarning } from '../screen/page';

/** Asks before a screen with unsaved changes is left. A sheet takes `changed` instead. */
export function useLeaveGuard(changed: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useUnloadWarning(changed);
  usePreventRemove(changed, ({ data }) => {
    void confirm(DISCARD_CHANGES).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });
}
