import {useState, type ReactElement} from 'react';
import {AppText} from '../../src/shared/components/AppText';
import {Button} from '../../src/shared/components/Button';
import {FailureNotice} from '../../src/shared/components/FailureNotice';
import {Section} from '../../src/shared/components/Headings';
import {formatCount} from '../../src/shared/formatting/counts';
import {useAsyncAction} from '../../src/shared/hooks/useAsyncAction';
import {
  startPairing,
  syncWithDesktop,
} from '../../src/store/actions/syncActions';
import type {DevEnvironment} from '../devEnvironment';
import {SAMPLE_FINDINGS} from '../fakes/sampleFindings';
import {
  createStandInDesktop,
  type StandInDesktop,
} from '../fakes/standInDesktop';

type DesktopAction = (desktop: StandInDesktop) => Promise<unknown>;

const ACTIONS: {label: string; action: DesktopAction}[] = [
  {label: 'Pair and sync', action: desktop => desktop.sync()},
  {
    label: 'Push sample findings',
    action: desktop => desktop.pushFindings(SAMPLE_FINDINGS),
  },
  {label: 'Unpair from the desktop', action: desktop => desktop.unpair()},
];

/** Keyed by pairing code. The panel unmounts when it closes, and the stand-in must outlive it. */
const desktops = new Map<string, StandInDesktop>();

/** Enters the phone's pairing code on a stand-in, creating the code when there is none. */
async function pairStandIn({
  runtime,
  clock,
}: DevEnvironment): Promise<StandInDesktop> {
  const {relay, secretStore} = runtime.services;
  await startPairing(runtime);
  const pairingCode = await secretStore.getSecret('pairingCode');
  if (pairingCode === null) {
    throw new Error('The secret store has no pairingCode');
  }
  const desktop =
    desktops.get(pairingCode) ??
    createStandInDesktop({pairingCode, relay, getNow: () => clock.getNow()});
  desktops.set(pairingCode, desktop);
  return desktop;
}

export function DesktopControls({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const [outcome, setOutcome] = useState<string>();
  const control = useAsyncAction(async (action: DesktopAction) => {
    setOutcome(undefined);
    const desktop = await pairStandIn(environment);
    await syncWithDesktop(environment.runtime);
    await action(desktop);
    await syncWithDesktop(environment.runtime);
    const {findings} = desktop.getState();
    const fixedCount = findings.filter(finding => finding.fixed).length;
    setOutcome(
      `The stand-in holds ${formatCount(findings.length, 'finding')}, ${fixedCount} fixed.`,
    );
  });
  return (
    <Section title="Stand-in desktop">
      {ACTIONS.map(({label, action}) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          isDisabled={control.isPending}
          onPress={() => control.run(action)}
        />
      ))}
      {control.failure && (
        <FailureNotice
          failure={control.failure}
          consequence="The stand-in did not sync."
        />
      )}
      {outcome !== undefined && (
        <AppText variant="secondary" color="muted">
          {outcome}
        </AppText>
      )}
    </Section>
  );
}
