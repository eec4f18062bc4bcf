import clsx from 'clsx';
import {KeyRound, ListChecks, Smartphone} from 'lucide-react';
import type {LucideIcon} from 'lucide-react';
import type {ReactElement} from 'react';
import type {PairingStatus} from '../../launcherApi';
import {Pill} from '../components/Pill';
import {TONE_TEXT} from '../components/tones';
import {describeSync} from '../phone/describeSync';
import {Logo} from './Logo';
import {openPage, useCurrentPage} from './navigation';
import type {PageName} from './navigation';

const PAGES: {name: PageName; label: string; icon: LucideIcon}[] = [
  {name: 'passwords', label: 'Passwords', icon: KeyRound},
  {name: 'fixes', label: 'Freezes and fixes', icon: ListChecks},
  {name: 'phone', label: 'Your phone', icon: Smartphone},
];

export function Sidebar({
  pairing,
}: {
  pairing: PairingStatus | null;
}): ReactElement {
  const currentPage = useCurrentPage();
  const sync = describeSync(pairing);
  return (
    <aside className="flex shrink-0 flex-wrap gap-4 border-b bg-surface p-3 md:w-56 md:flex-col md:flex-nowrap md:gap-6 md:border-b-0 md:border-r md:pt-6">
      <Logo />
      <nav aria-label="Main" className="flex flex-wrap gap-1 md:flex-col">
        {PAGES.map(({name, label, icon: Icon}) => (
          <button
            key={name}
            type="button"
            aria-current={name === currentPage ? 'page' : undefined}
            onClick={() => openPage(name)}
            className={clsx(
              'flex min-h-11 items-center gap-3 rounded-icon px-3 text-[15px] font-semibold',
              name === currentPage
                ? 'bg-accent-soft text-accent'
                : 'text-muted hover:bg-background hover:text-text',
            )}>
            <Icon size={20} />
            {label}
          </button>
        ))}
      </nav>
      <div className="mt-auto hidden space-y-2 rounded-button bg-background p-3 md:block">
        <p
          role="status"
          className="flex items-center gap-2 text-secondary font-semibold">
          <sync.icon
            size={17}
            className={clsx('shrink-0', TONE_TEXT[sync.tone])}
          />
          {sync.title}
        </p>
        {pairing?.planName && <Pill tone="accent" label={pairing.planName} />}
        {!pairing && (
          <p className="text-label text-muted">
            Scanning is free and works without a phone.
          </p>
        )}
      </div>
    </aside>
  );
}
