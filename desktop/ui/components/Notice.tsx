import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react';
import type {ReactElement, ReactNode} from 'react';
import {IconTile} from './IconTile';
import {TONE_BACKGROUND} from './tones';
import type {Tone} from './tones';

type NoticeProps = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  children: ReactNode;
  actions?: ReactNode;
};

export function Notice({
  tone,
  icon: Icon,
  title,
  children,
  actions,
}: NoticeProps): ReactElement {
  return (
    <div
      className={clsx(
        'flex shrink-0 flex-wrap items-center gap-x-3 gap-y-2 rounded-card px-4 py-3',
        TONE_BACKGROUND[tone],
      )}>
      <IconTile tone={tone} isOnTint>
        <Icon />
      </IconTile>
      <div
        role={tone === 'danger' ? 'alert' : 'status'}
        className="min-w-0 flex-1 basis-56 break-words">
        <p className="font-semibold">{title}</p>
        <p className="text-secondary text-muted">{children}</p>
      </div>
      {actions && <div className="flex gap-1">{actions}</div>}
    </div>
  );
}
