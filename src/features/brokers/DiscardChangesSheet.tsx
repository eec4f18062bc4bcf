import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

/** Intercepts the back button and the back gesture while `hasChanges` is true. */
export function DiscardChangesSheet({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title="Leave without saving?"
      text="What you typed will be lost."
      confirmLabel="Discard changes"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
