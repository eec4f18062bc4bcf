import {
  FileWarning,
  FlaskConical,
  Lock,
  Moon,
  Power,
  RotateCw,
} from 'lucide-react';
import type {ReactElement} from 'react';
import {FullPageMessage} from '../components/FullPageMessage';
import {Notice} from '../components/Notice';
import {FixesPage} from '../fixes/FixesPage';
import {useCompanionState} from '../launcher/queries';
import {PasswordsPage} from '../passwords/PasswordsPage';
import {PhonePage} from '../phone/PhonePage';
import {startScan} from '../scan/scanSession';
import {useFileDrop} from '../scan/useFileDrop';
import {DropOverlay} from './DropOverlay';
import {openPage, useCurrentPage} from './navigation';
import {Sidebar} from './Sidebar';

export function App(): ReactElement | null {
  const {data: state, isError} = useCompanionState();
  const currentPage = useCurrentPage();
  const isDragging = useFileDrop(sources => {
    if (state) {
      openPage('passwords');
      void startScan(sources, state);
    }
  });

  if (isError) {
    return (
      <main className="flex h-screen overflow-y-auto p-6">
        <FullPageMessage
          icon={Power}
          badges={[Lock, RotateCw, Moon]}
          title="Porchlight has stopped"
          description="Close this window and start Porchlight again. Your saved results will still be there."
        />
      </main>
    );
  }
  if (!state) {
    return null;
  }
  return (
    <div className="flex h-screen flex-col md:flex-row">
      <Sidebar pairing={state.pairing} />
      <main className="flex min-h-0 min-w-0 flex-1 flex-col">
        {state.isSample && (
          <p className="flex items-center justify-center gap-2 bg-warning-soft px-4 py-2 text-secondary font-semibold text-warning">
            <FlaskConical size={16} className="shrink-0" />
            Results are samples. Passwords are not checked against real
            breaches.
          </p>
        )}
        <div className="flex-1 overflow-y-auto">
          <div className="mx-auto flex min-h-full max-w-6xl flex-col gap-3 px-7 py-6">
            {state.unreadableDataPath && !state.lastScan && (
              <Notice
                tone="warning"
                icon={FileWarning}
                title="Your saved results couldn’t be read">
                Scan and pair again to replace them. The old file was kept at{' '}
                {state.unreadableDataPath}
              </Notice>
            )}
            {currentPage === 'passwords' && <PasswordsPage state={state} />}
            {currentPage === 'fixes' && <FixesPage pairing={state.pairing} />}
            {currentPage === 'phone' && <PhonePage state={state} />}
          </div>
        </div>
      </main>
      {isDragging && <DropOverlay />}
    </div>
  );
}
