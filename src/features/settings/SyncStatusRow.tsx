import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function SyncStatusRow(): ReactElement {
  return <ListRow title="SyncStatusRow" />;
}
