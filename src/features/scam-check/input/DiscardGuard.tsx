import {
  useIsFocused,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../../../shared/components/ConfirmSheet';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';

/** Asks before the user leaves the screen with text that has not been checked. */
export function DiscardGuard({hasDraft}: {hasDraft: boolean}): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasDraft && isFocused, ({data}) =>
    setBlockedAction(data.action),
  );
  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title="Leave without checking?"
      text="The text you entered will be cleared."
      confirmLabel="Leave"
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
