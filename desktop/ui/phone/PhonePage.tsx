import {Smartphone, Unlink} from 'lucide-react';
import {useState} from 'react';
import type {ReactElement} from 'react';
import type {CompanionStatus} from '../../launcherApi';
import {Illustration} from '../components/Illustration';
import {Notice} from '../components/Notice';
import {NumberedSteps} from '../components/NumberedSteps';
import {PageHeader} from '../components/PageHeader';
import {unpairPhone} from '../launcher/requests';
import {PairedPhone} from './PairedPhone';
import {PairingForm} from './PairingForm';
import {SyncFacts} from './SyncFacts';

const PAIRING_STEPS = [
  'Open Porchlight on your phone.',
  'In Checks, open Password findings to get a code.',
  'Type the code below. Capitals and dashes don’t matter.',
];

export function PhonePage({state}: {state: CompanionStatus}): ReactElement {
  const [hasNoticeFailed, setHasNoticeFailed] = useState(false);

  async function unpairAndReport(): Promise<void> {
    const {wasPhoneNotified} = await unpairPhone();
    setHasNoticeFailed(!wasPhoneNotified);
  }

  if (state.pairing) {
    return (
      <>
        <PairedPhone pairing={state.pairing} onUnpair={unpairAndReport} />
        <SyncFacts />
      </>
    );
  }
  return (
    <>
      <PageHeader
        title="Pair your phone"
        subtitle="See your password results there, with steps to fix each one."
      />
      {state.wasUnpairedByPhone && (
        <Notice
          tone="accent"
          icon={Unlink}
          title="Your phone ended the pairing">
          Its freezes, fixes and plan were erased from this computer.
        </Notice>
      )}
      {hasNoticeFailed && (
        <Notice tone="warning" icon={Unlink} title="Unpair on your phone too">
          This computer is unpaired, but we couldn’t tell your phone.
        </Notice>
      )}
      <section className="card grid items-center gap-6 p-8 lg:grid-cols-[6fr_5fr]">
        <div className="space-y-6">
          <NumberedSteps steps={PAIRING_STEPS} />
          <PairingForm />
        </div>
        <div className="hidden justify-center lg:flex">
          <Illustration icon={Smartphone} />
        </div>
      </section>
      <SyncFacts />
    </>
  );
}
