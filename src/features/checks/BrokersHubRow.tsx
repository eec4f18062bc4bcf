import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function BrokersHubRow(): ReactElement {
  return <ListRow title="BrokersHubRow" />;
}
