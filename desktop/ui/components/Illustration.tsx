import clsx from 'clsx';
import {Check, Lock, Sparkles} from 'lucide-react';
import type {LucideIcon} from 'lucide-react';
import type {ReactElement} from 'react';
import {BRAND_GRADIENT_STYLE} from './brandGradient';

export type Badges = [LucideIcon, LucideIcon, LucideIcon];

const DEFAULT_BADGES: Badges = [Lock, Check, Sparkles];
const BADGE_CLASSES = [
  'left-1 top-6 text-accent',
  '-right-1 top-[68px] text-success',
  'bottom-1 left-8 text-warning',
];

export function Illustration({
  icon: Icon,
  badges = DEFAULT_BADGES,
}: {
  icon: LucideIcon;
  badges?: Badges;
}): ReactElement {
  return (
    <div
      aria-hidden
      className="relative grid size-48 shrink-0 place-items-center">
      <div className="absolute inset-0 rounded-full bg-accent opacity-[0.06]" />
      <div className="absolute inset-7 rounded-full bg-accent opacity-10" />
      <div
        className="relative grid size-20 place-items-center rounded-hero"
        style={BRAND_GRADIENT_STYLE}>
        <Icon size={38} strokeWidth={1.7} />
      </div>
      {badges.map((Badge, index) => (
        <div
          key={index}
          className={clsx(
            'absolute grid size-9 place-items-center rounded-xl border bg-surface shadow-md',
            BADGE_CLASSES[index],
          )}>
          <Badge size={17} />
        </div>
      ))}
    </div>
  );
}
