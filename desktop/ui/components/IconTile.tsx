import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {TONE_BACKGROUND, TONE_TEXT} from './tones';
import type {Tone} from './tones';

/** A tinted square around an icon or an initial. */
export function IconTile({
  tone,
  isOnTint = false,
  children,
}: {
  tone: Tone;
  isOnTint?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-10 shrink-0 place-items-center rounded-icon text-section font-bold [&>svg]:size-5',
        isOnTint ? 'bg-surface' : TONE_BACKGROUND[tone],
        TONE_TEXT[tone],
      )}>
      {children}
    </span>
  );
}
