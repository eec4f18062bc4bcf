import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import type {FamilySeat, FamilySeatList} from '../../../services/planApi';
import {ListCard} from '../../../shared/components/Card';
import {PageTitle} from '../../../shared/components/Headings';
import {IconButton} from '../../../shared/components/IconButton';
import {IconTile} from '../../../shared/components/IconTile';
import {ListRow} from '../../../shared/components/ListRow';
import {ProgressBar} from '../../../shared/components/ProgressBar';
import {getSeatName} from './getSeatName';

const SEAT_DISPLAYS = {
  joined: {icon: UserCheck, tone: 'success', text: 'Joined'},
  invited: {icon: Ticket, tone: 'warning', text: 'Invited, not joined yet'},
} as const;

type Props = {seatList: FamilySeatList; onRevoke: (seat: FamilySeat) => void};

export function SeatList({
  seatList: {seats, memberSeatCount},
  onRevoke,
}: Props): ReactElement {
  const usedCount = seats.length + 1;
  const totalCount = memberSeatCount + 1;
  return (
    <>
      <PageTitle
        title={`${usedCount} of ${totalCount} seats in use`}
        subtitle={
          usedCount < totalCount
            ? 'Each person joins on their own phone with a code.'
            : 'To invite someone else, free a seat first.'
        }
      />
      <ProgressBar
        label="Seats in use"
        value={usedCount}
        maximum={totalCount}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon={UserRound} />}
          title="You"
          subtitle="Plan owner"
        />
        {seats.map(seat => {
          const {icon, tone, text} = SEAT_DISPLAYS[seat.state];
          const name = getSeatName(seat.seatIndex);
          return (
            <ListRow
              key={seat.seatIndex}
              leading={<IconTile icon={icon} tone={tone} />}
              title={name}
              subtitle={text}
              trailing={
                <IconButton
                  icon={Trash}
                  color="muted"
                  label={`Remove ${name}`}
                  onPress={() => onRevoke(seat)}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
