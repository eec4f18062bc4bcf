import type {ReactElement, ReactNode} from 'react';
import {BRAND_COLORS} from '../../../../core/palette';

/** Three quarters of a circle, open at the bottom. */
const ARC_PROPS = {
  d: 'M18.9 81.1A44 44 0 1 1 81.1 81.1',
  pathLength: 1,
  fill: 'none',
  strokeWidth: 9,
  strokeLinecap: 'round',
} as const;

export function Gauge({
  fraction,
  children,
}: {
  fraction: number;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="relative -mb-2 grid size-[104px] shrink-0 place-content-center text-center">
      <svg aria-hidden viewBox="0 0 100 100" className="absolute inset-0">
        <path {...ARC_PROPS} stroke="currentColor" opacity={0.22} />
        {fraction > 0 && (
          <path
            {...ARC_PROPS}
            stroke={BRAND_COLORS.lamp}
            strokeDasharray={`${fraction} 2`}
            className="motion-safe:transition-all"
          />
        )}
      </svg>
      {children}
    </div>
  );
}
