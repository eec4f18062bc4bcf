import {useMutation} from '@tanstack/react-query';
import {Check, FileWarning, Trash2} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {deleteExport} from '../../scan/exportSources';
import type {ExportSource} from '../../scan/exportSources';
import {useScanSession} from '../../scan/scanSession';

/** One at a time, because each file has its own permission prompt. */
async function deleteExports(sources: ExportSource[]): Promise<void> {
  const undeletedExports: ExportSource[] = [];
  for (const source of sources) {
    if (!(await deleteExport(source))) {
      undeletedExports.push(source);
    }
  }
  useScanSession.setState({undeletedExports});
}

export function DeleteExportNotice(): ReactElement | null {
  const sources = useScanSession(session => session.undeletedExports);
  const deletion = useMutation({mutationFn: deleteExports});
  const fileNames = sources.map(source => source.file.name).join(', ');

  function dismissNotice(): void {
    deletion.reset();
    useScanSession.setState({undeletedExports: []});
  }

  if (sources.length === 0) {
    return deletion.isSuccess ? (
      <Notice
        tone="success"
        icon={Check}
        title="Export deleted"
        actions={
          <Button variant="plain" onClick={dismissNotice}>
            Dismiss
          </Button>
        }>
        If you saved it to a cloud folder, empty that service’s trash too.
      </Notice>
    ) : null;
  }
  return (
    <Notice
      tone={deletion.isSuccess ? 'danger' : 'warning'}
      icon={FileWarning}
      title={
        deletion.isSuccess
          ? 'Your export wasn’t deleted'
          : 'Delete your export now'
      }
      actions={
        <>
          <Button variant="plain" onClick={dismissNotice}>
            Keep
          </Button>
          <Button
            variant="outlined"
            icon={Trash2}
            isBusy={deletion.isPending}
            onClick={() => deletion.mutate(sources)}>
            {sources.length === 1 ? 'Delete file' : 'Delete files'}
          </Button>
        </>
      }>
      {deletion.isSuccess
        ? `Try again and allow the change, or delete ${fileNames} yourself and empty the trash.`
        : `Anyone who opens ${fileNames} can read your passwords.`}
    </Notice>
  );
}
