import type {ReactElement} from 'react';
import {
  deleteScamCheck,
  getTasksOfCheck,
} from '../../../domain/scam/scamChecks';
import {ConfirmSheet} from '../../../shared/components/ConfirmSheet';
import {Notice} from '../../../shared/components/Notice';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useRuntime} from '../../../shared/hooks/useRuntime';

type Props = {checkId: string; isVisible: boolean; onClose: () => void};

export function DeleteCheckSheet({
  checkId,
  isVisible,
  onClose,
}: Props): ReactElement {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  const hasOpenRecovery = useAppData(data =>
    getTasksOfCheck(data, checkId).some(
      ({priority, state}) => priority === 'urgent' && state !== 'done',
    ),
  );

  function deleteCheck(): void {
    onClose();
    navigation.goBack();
    store.update(draft => deleteScamCheck(draft, checkId));
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete this check?"
      text="This removes the message, its result and its fixes from this phone."
      confirmLabel="Delete check"
      onConfirm={deleteCheck}
      onClose={onClose}>
      {hasOpenRecovery && (
        <Notice
          tone="warning"
          text="Your unfinished recovery steps for this message will go too."
        />
      )}
    </ConfirmSheet>
  );
}
