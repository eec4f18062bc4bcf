import type {ReactElement} from 'react';
import type {FamilySeat} from '../../../services/planApi';
import {ConfirmSheet} from '../../../shared/components/ConfirmSheet';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {getSeatName} from './getSeatName';

type Props = {
  seat: FamilySeat;
  revokeSeat: (seatIndex: number) => Promise<void>;
  onClose: () => void;
};

export function RevokeSeatSheet({
  seat,
  revokeSeat,
  onClose,
}: Props): ReactElement {
  const revocation = useAsyncAction(async () => {
    await revokeSeat(seat.seatIndex);
    onClose();
  });
  return (
    <ConfirmSheet
      isVisible
      title={`Remove ${getSeatName(seat.seatIndex)}?`}
      text={
        seat.state === 'joined'
          ? 'They lose your plan but keep their own results. You can give the seat to someone else.'
          : 'Their code stops working. You can give the seat to someone else.'
      }
      confirmLabel="Remove"
      isConfirming={revocation.isPending}
      onConfirm={revocation.run}
      onClose={onClose}>
      {revocation.failure && (
        <FailureNotice
          failure={revocation.failure}
          consequence="They weren't removed."
        />
      )}
    </ConfirmSheet>
  );
}
