import type {ReactElement} from 'react';
import type {WatchedSite} from '../../domain/records';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {deleteSite} from '../../store/actions/siteActions';

type Props = {site: WatchedSite; onClose: () => void; onDeleted: () => void};

export function DeleteSiteSheet({
  site,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const runtime = useRuntime();

  function confirmDeletion(): void {
    onDeleted();
    void deleteSite(runtime, site.id);
  }

  return (
    <ConfirmSheet
      isVisible
      title={`Delete ${site.label}?`}
      text="We'll stop watching it and delete its alerts and fixes. Your account there stays as it is."
      confirmLabel="Delete site"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
