import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function FindingsHubRow(): ReactElement {
  return <ListRow title="FindingsHubRow" />;
}
