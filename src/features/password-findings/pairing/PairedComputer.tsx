import {format} from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Laptop from 'lucide-react-native/icons/laptop';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';
import {PageTitle} from '../../../shared/components/Headings';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {formatRecentDate} from '../../../shared/formatting/dates';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAppData, useToday} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {useSyncStatus} from '../../../shared/hooks/useSyncStatus';
import {syncWithDesktop} from '../../../store/actions/syncActions';
import {SyncProblemNotice} from '../SyncProblemNotice';
import {UnpairButton} from './UnpairButton';

const HEADING = 'Your computer is paired';

function useSyncTimesText(): string {
  const today = useToday();
  const {syncedAt} = useSyncStatus();
  const receivedAt = useAppData(
    data => data.sync.pairing?.progress.lastReceivedAt,
  );
  const formatTime = (timestamp: string): string =>
    `${formatRecentDate(timestamp, today)} at ${format(timestamp, 'h:mm\u00a0a')}`;
  return [
    receivedAt && `Last update ${formatTime(receivedAt)}`,
    syncedAt && `Last checked ${formatTime(syncedAt)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function PairedComputer({title}: {title: string}): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const sync = useAsyncAction(() => syncWithDesktop(runtime));
  const syncTimesText = useSyncTimesText();
  const {problem} = useSyncStatus();
  useAnnouncement(problem ? undefined : HEADING);
  return (
    <Screen
      title={title}
      footer={
        <Button
          label="See password findings"
          onPress={() => navigation.popTo('PasswordFindings')}
        />
      }>
      {problem ? (
        <>
          <PageTitle title="Sync didn't finish" subtitle={syncTimesText} />
          <SyncProblemNotice consequence="Your changes are saved on this phone and will sync later." />
        </>
      ) : (
        <StateView
          icon={Laptop}
          accentIcons={[Lock, Check, Smartphone]}
          size={132}
          title={HEADING}
          text={syncTimesText}
        />
      )}
      <Card className="gap-4 p-4">
        <DetailRow
          icon={RefreshCw}
          title="What syncs, encrypted"
          text="Password findings, credit freezes, which fixes are done, and your plan's name."
        />
        <DetailRow
          icon={EyeOff}
          title="What never does"
          text="Passwords, usernames and email addresses."
        />
      </Card>
      <Button
        variant="secondary"
        label="Sync now"
        isLoading={sync.isPending}
        onPress={sync.run}
      />
      <UnpairButton
        label="Unpair"
        text="Password findings and their fixes are removed from this phone. They stay on your computer."
      />
    </Screen>
  );
}
