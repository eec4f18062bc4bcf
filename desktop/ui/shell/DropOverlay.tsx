import {FileDown} from 'lucide-react';
import type {ReactElement} from 'react';
import {Illustration} from '../components/Illustration';

export function DropOverlay(): ReactElement {
  return (
    <div
      aria-hidden
      className="pointer-events-none fixed inset-0 z-10 bg-background p-6">
      <div className="flex h-full flex-col items-center justify-center gap-6 rounded-hero border-2 border-dashed border-accent bg-surface">
        <Illustration icon={FileDown} />
        <p className="text-title font-extrabold tracking-tight">Drop to scan</p>
      </div>
    </div>
  );
}
