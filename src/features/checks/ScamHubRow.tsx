import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function ScamHubRow(): ReactElement {
  return <ListRow title="ScamHubRow" />;
}
