import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import type {BrokerGroup} from '../../content/brokers/types';
import {Notice} from '../../shared/components/Notice';
import {TextLink} from '../../shared/components/TextLink';
import {formatDate} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import {useEnableNotifications} from '../../shared/hooks/useEnableNotifications';
import {useBrokerRecord} from './useBrokerRecord';

export function StatusNotice({
  broker,
}: {
  broker: BrokerGroup;
}): ReactElement | null {
  const {status, requestedAt, recheckAt, isDue} = useBrokerRecord(broker.key);
  const enableNotifications = useEnableNotifications();
  const canNotify = useAppData(data => data.preferences.notificationsAllowed);

  if (status === 'removed' || status === 'notListed') {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={
          status === 'removed'
            ? 'You got your listing removed'
            : "You didn't find a listing"
        }
        text="These sites keep adding records, so search again in a few months."
      />
    );
  }
  if (!requestedAt || !recheckAt) {
    return null;
  }
  const requestText = `You asked on ${formatDate(requestedAt)}.`;
  if (isDue) {
    return (
      <Notice
        tone="warning"
        icon={CalendarClock}
        title="Time to check again"
        text={`${requestText} Search once more, then tell us if your listing is gone.`}
      />
    );
  }
  const title = `Check again on ${formatDate(recheckAt)}`;
  return canNotify ? (
    <Notice
      icon={BellRing}
      title={title}
      text={`${requestText} We'll remind you.`}
    />
  ) : (
    <Notice
      icon={BellOff}
      title={title}
      text={`${requestText} Notifications are off, so you'll only see the reminder in Porchlight.`}>
      <TextLink label="Turn on notifications" onPress={enableNotifications} />
    </Notice>
  );
}
