import {Check, ListChecks, Smartphone, Snowflake} from 'lucide-react';
import type {ReactElement} from 'react';
import type {PairingStatus} from '../../launcherApi';
import {Button} from '../components/Button';
import {FullPageMessage} from '../components/FullPageMessage';
import {PageHeader} from '../components/PageHeader';
import {formatTimestamp} from '../formatting';
import {openPage} from '../shell/navigation';
import {FreezeList} from './FreezeList';
import {TaskCounts} from './TaskCounts';

export function FixesPage({
  pairing,
}: {
  pairing: PairingStatus | null;
}): ReactElement {
  if (!pairing?.lastReceivedAt) {
    return (
      <FullPageMessage
        icon={ListChecks}
        badges={[Snowflake, Check, Smartphone]}
        title="Your progress, on both screens"
        description={
          pairing
            ? 'Open Porchlight on your phone, and your credit freezes and fixes will appear here.'
            : 'Pair your phone to see your credit freezes and fixes here.'
        }>
        <Button icon={Smartphone} onClick={() => openPage('phone')}>
          {pairing ? 'See sync status' : 'Pair your phone'}
        </Button>
      </FullPageMessage>
    );
  }
  return (
    <>
      <PageHeader
        title="Freezes and fixes"
        subtitle={`Updated from your phone ${formatTimestamp(pairing.lastReceivedAt)}`}
      />
      <div className="grid gap-3 lg:grid-cols-2">
        <FreezeList freezes={pairing.freezes} />
        <TaskCounts counts={pairing.taskCounts} />
      </div>
    </>
  );
}
