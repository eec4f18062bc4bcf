import {useMutation} from '@tanstack/react-query';
import {Check, FileWarning, Trash2} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {deleteExport} from '../../scan/exportSources';
import type {ExportSource} from '../../scan/exportSources';
import {useScanSession} from '../../scan/scanSession';

function removeOffer(source: ExportSource | undefined): void {
  useScanSession.setState(({undeletedExports}) => ({
    undeletedExports: undeletedExports.filter(other => other !== source),
  }));
}

/** Offers one file at a time, because each permission prompt needs a click of its own. */
export function DeleteExportNotice(): ReactElement | null {
  const [source, ...otherSources] = useScanSession(
    session => session.undeletedExports,
  );
  const deletion = useMutation({
    mutationFn: deleteExport,
    onSuccess: (_result, deletedSource) => removeOffer(deletedSource),
  });

  function dismissNotice(): void {
    deletion.reset();
    removeOffer(source);
  }

  if (!source) {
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
  const fileName = source.file.name;
  const remainderText =
    otherSources.length > 0 ? ` (${otherSources.length + 1} files left)` : '';
  return (
    <Notice
      tone={deletion.isError ? 'danger' : 'warning'}
      icon={FileWarning}
      title={
        deletion.isError
          ? 'Your export wasn’t deleted'
          : `Delete your export now${remainderText}`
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
            onClick={() => deletion.mutate(source)}>
            Delete file
          </Button>
        </>
      }>
      {deletion.isError
        ? `Try again and choose “Save changes”, or delete ${fileName} yourself.`
        : `Anyone can read the passwords in ${fileName}. When asked, choose “Save changes”.`}
    </Notice>
  );
}
