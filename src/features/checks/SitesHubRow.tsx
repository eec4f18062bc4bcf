import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function SitesHubRow(): ReactElement {
  return <ListRow title="SitesHubRow" />;
}
