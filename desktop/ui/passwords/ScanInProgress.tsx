import {KeyRound, Lock, ScanSearch, Sparkles} from 'lucide-react';
import type {ReactElement} from 'react';
import type {ScanProgress} from '../../scanner/types';
import {Button} from '../components/Button';
import {FullPageMessage} from '../components/FullPageMessage';
import {ProgressBar} from '../components/ProgressBar';
import {formatCount, formatNumber} from '../formatting';
import {cancelScan} from '../scan/scanSession';

export function ScanInProgress({
  progress,
}: {
  progress: ScanProgress | null;
}): ReactElement {
  const isChecking = progress?.phase === 'checking' && progress.totalCount > 0;
  return (
    <FullPageMessage
      icon={ScanSearch}
      badges={[Lock, KeyRound, Sparkles]}
      title="Checking your passwords"
      description="They stay on this computer the whole time.">
      <div className="card w-full max-w-md space-y-3 p-5">
        <p className="text-secondary font-semibold tabular-nums">
          {isChecking
            ? `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'password')}`
            : 'Reading your export…'}
        </p>
        <ProgressBar
          label="Scan progress"
          fraction={
            isChecking ? progress.completedCount / progress.totalCount : 0
          }
        />
      </div>
      <Button variant="outlined" onClick={cancelScan}>
        Cancel
      </Button>
    </FullPageMessage>
  );
}
