import type {ReactElement} from 'react';
import {formatCount} from '../formatting';
import type {CompanionState} from '../launcher/queries';
import {useScanSession} from '../scan/scanSession';
import {Results} from './results/Results';
import {ScanInProgress} from './ScanInProgress';
import {ScanProblem} from './ScanProblem';
import {Welcome} from './Welcome';

export function PasswordsPage({state}: {state: CompanionState}): ReactElement {
  const view = useScanSession(session => session.view);
  switch (view.name) {
    case 'scanning':
      return <ScanInProgress progress={view.progress} />;
    case 'rejected':
      return (
        <ScanProblem
          status={state}
          title={`We couldn’t read ${formatCount(view.rejections.length, 'file')}`}
          description="No passwords were checked."
          rejections={view.rejections}
        />
      );
    case 'noLogins':
      return (
        <ScanProblem
          status={state}
          title="This export has no passwords"
          description="Nothing was checked. Make sure you exported the vault or profile that holds your logins."
        />
      );
    case 'failed':
      return (
        <ScanProblem
          status={state}
          title="The scan didn’t finish"
          description="There are no new results. Check that this computer has free disk space, then try again."
        />
      );
    case 'welcome':
      return <Welcome status={state} />;
    case 'overview':
      return state.lastScan ? (
        <Results state={state} lastScan={state.lastScan} />
      ) : (
        <Welcome status={state} />
      );
  }
}
