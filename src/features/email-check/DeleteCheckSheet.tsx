import type {ReactElement} from 'react';
import {
  deleteEmailAddress,
  deleteEmailCheck,
  getChecksOfAddress,
} from '../../domain/email/emailChecks';
import type {EmailCheck} from '../../domain/records';
import {Button} from '../../shared/components/Button';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useRuntime} from '../../shared/hooks/useRuntime';

type Props = {check: EmailCheck; isVisible: boolean; onClose: () => void};

export function DeleteCheckSheet({
  check,
  isVisible,
  onClose,
}: Props): ReactElement {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  const checkCount = useAppData(
    data => getChecksOfAddress(data, check.email).length,
  );

  function deleteAndLeave(edit: Parameters<typeof store.update>[0]): void {
    onClose();
    navigation.goBack();
    store.update(edit);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete this check?"
      text={
        checkCount > 1
          ? `You checked ${check.email} ${checkCount} times. A fix is deleted along with the last check that found it.`
          : `This removes ${check.email} and its fixes from this phone.`
      }
      confirmLabel="Delete check"
      onConfirm={() =>
        deleteAndLeave(draft => deleteEmailCheck(draft, check.id))
      }
      onClose={onClose}>
      {checkCount > 1 && (
        <Button
          variant="dangerText"
          label={`Delete all ${checkCount} checks of this address`}
          onPress={() =>
            deleteAndLeave(draft => deleteEmailAddress(draft, check.email))
          }
        />
      )}
    </ConfirmSheet>
  );
}
