import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react';
import type {ReactElement} from 'react';
import {TONE_BACKGROUND, TONE_TEXT} from './tones';
import type {Tone} from './tones';

export type PillProps = {tone: Tone; icon?: LucideIcon; label: string};

export function Pill({tone, icon: Icon, label}: PillProps): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex shrink-0 items-center gap-1 rounded-full px-2.5 py-1 text-label font-semibold',
        TONE_BACKGROUND[tone],
        TONE_TEXT[tone],
      )}>
      {Icon && <Icon size={14} strokeWidth={2.4} />}
      {label}
    </span>
  );
}
