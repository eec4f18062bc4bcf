import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {ConfirmSheet} from './ConfirmSheet';

type Props = {
  hasChanges: boolean;
  title: string;
  text: string;
  confirmLabel: string;
};

/** Intercepts the back button and the back gesture while `hasChanges` is true. */
export function DiscardChangesSheet({
  hasChanges,
  ...sheetProps
}: Props): ReactElement {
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
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
      {...sheetProps}
    />
  );
}
