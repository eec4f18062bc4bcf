import {
  Check,
  Fingerprint,
  Globe,
  KeyRound,
  MailWarning,
  MessageSquareWarning,
  Snowflake,
  UserSearch,
} from 'lucide-react';
import type {LucideIcon} from 'lucide-react';
import type {ReactElement} from 'react';
import type {TaskArea} from '../../../core/records';
import type {TaskCount} from '../../launcherApi';
import {IconTile} from '../components/IconTile';
import {Pill} from '../components/Pill';
import {ProgressBar} from '../components/ProgressBar';
import {formatNumber} from '../formatting';

const AREAS: Record<TaskArea, {label: string; icon: LucideIcon}> = {
  email: {label: 'Email breaches', icon: MailWarning},
  scam: {label: 'Scam recovery', icon: MessageSquareWarning},
  broker: {label: 'Data brokers', icon: UserSearch},
  freeze: {label: 'Credit freezes', icon: Snowflake},
  mfa: {label: 'Stronger sign-in', icon: Fingerprint},
  site: {label: 'Sites you use', icon: Globe},
  password: {label: 'Passwords', icon: KeyRound},
};

function TaskCountRow({area, openCount, doneCount}: TaskCount): ReactElement {
  const {label, icon: Icon} = AREAS[area];
  return (
    <li className="flex items-center gap-3 py-2.5">
      <IconTile tone="accent">
        <Icon />
      </IconTile>
      <span className="flex-1 font-semibold">{label}</span>
      {doneCount > 0 && (
        <Pill
          tone="success"
          icon={Check}
          label={`${formatNumber(doneCount)} done`}
        />
      )}
      {openCount > 0 && (
        <Pill tone="warning" label={`${formatNumber(openCount)} open`} />
      )}
      {openCount + doneCount === 0 && (
        <span className="text-secondary text-muted">None started</span>
      )}
    </li>
  );
}

export function TaskCounts({counts}: {counts: TaskCount[]}): ReactElement {
  const doneCount = counts.reduce((sum, count) => sum + count.doneCount, 0);
  const totalCount = counts.reduce(
    (sum, count) => sum + count.openCount,
    doneCount,
  );
  return (
    <section className="card p-6 pb-3">
      <p className="text-secondary font-semibold text-muted">
        Fixes you started on your phone
      </p>
      <h2 className="mb-3 text-heading font-bold">
        {totalCount > 0
          ? `${formatNumber(doneCount)} of ${formatNumber(totalCount)} done`
          : 'None yet'}
      </h2>
      <ProgressBar
        label="Fixes done"
        fraction={doneCount / Math.max(totalCount, 1)}
      />
      <ul className="mt-3 divide-y">
        {counts.map(count => (
          <TaskCountRow key={count.area} {...count} />
        ))}
      </ul>
    </section>
  );
}
