import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import type {FamilyInvitation, FamilySeat} from '../../../services/planApi';
import {Button} from '../../../shared/components/Button';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {IconButton} from '../../../shared/components/IconButton';
import {Screen} from '../../../shared/components/Screen';
import {SkeletonRows} from '../../../shared/components/SkeletonRows';
import {TextLink} from '../../../shared/components/TextLink';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {FamilyFacts} from './FamilyFacts';
import {InvitationSheet} from './InvitationSheet';
import {RevokeSeatSheet} from './RevokeSeatSheet';
import {SeatList} from './SeatList';
import {useFamilySeats} from './useFamilySeats';

export function FamilyOwnerScreen(): ReactElement {
  const {seatList, load, createInvitation, revokeSeat} = useFamilySeats();
  const [invitation, setInvitation] = useState<FamilyInvitation>();
  const [seatToRevoke, setSeatToRevoke] = useState<FamilySeat>();
  const invite = useAsyncAction(async () =>
    setInvitation(await createInvitation()),
  );
  const hasFreeSeat =
    seatList !== undefined && seatList.seats.length < seatList.memberSeatCount;

  function reloadSeats(): void {
    invite.clearFailure();
    load.run();
  }

  function confirmRevocation(seat: FamilySeat): void {
    // iOS cannot present the invitation's sheet over this one, and the code is shown only once.
    if (!invite.isPending) {
      setSeatToRevoke(seat);
    }
  }

  return (
    <Screen
      title="Family"
      headerAction={
        <IconButton icon={RefreshCw} label="Refresh" onPress={reloadSeats} />
      }
      footer={
        <Button
          icon={UserPlus}
          label="Invite someone"
          isDisabled={!hasFreeSeat}
          isLoading={invite.isPending}
          onPress={invite.run}
        />
      }>
      {invite.failure && hasFreeSeat && (
        <FailureNotice
          failure={invite.failure}
          consequence="We couldn't get you a code."
        />
      )}
      {load.failure && !invite.failure && (
        <FailureNotice
          failure={load.failure}
          consequence="We couldn't load who is in your plan.">
          <TextLink label="Try again" onPress={reloadSeats} />
        </FailureNotice>
      )}
      {seatList && (
        <SeatList seatList={seatList} onRevoke={confirmRevocation} />
      )}
      {!seatList && !load.failure && (
        <SkeletonRows label="Loading your family" />
      )}
      <FamilyFacts />
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          onClose={() => setInvitation(undefined)}
        />
      )}
      {seatToRevoke && (
        <RevokeSeatSheet
          seat={seatToRevoke}
          revokeSeat={revokeSeat}
          onClose={() => setSeatToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
