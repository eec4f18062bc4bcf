import {useMutation} from '@tanstack/react-query';
import {FolderOpen} from 'lucide-react';
import type {ReactElement} from 'react';
import type {CompanionStatus} from '../../launcherApi';
import {Button} from '../components/Button';
import {InlineError} from '../components/InlineError';
import {pickExports} from '../scan/exportSources';
import {startScan} from '../scan/scanSession';

export function ChooseFilesButton({
  status,
}: {
  status: CompanionStatus;
}): ReactElement {
  const picker = useMutation({
    mutationFn: pickExports,
    onSuccess: sources => void startScan(sources, status),
  });
  return (
    <div className="flex flex-col items-center gap-2">
      <Button
        icon={FolderOpen}
        className="px-6"
        onClick={() => picker.mutate()}>
        Choose files
      </Button>
      {picker.isError && (
        <InlineError>
          That file didn’t open. Drag it onto this window instead.
        </InlineError>
      )}
    </div>
  );
}
