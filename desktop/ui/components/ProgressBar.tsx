import type {ReactElement} from 'react';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-muted-soft">
      <div
        className="h-full rounded-full bg-accent motion-safe:transition-[width]"
        style={{width: `${percent}%`}}
      />
    </div>
  );
}
