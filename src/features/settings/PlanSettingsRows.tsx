import type {ReactElement} from 'react';
import {ListRow} from '../../shared/components/ListRow';

// HANDOVER
export function PlanSettingsRows(): ReactElement {
  return <ListRow title="PlanSettingsRows" />;
}
