import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function BrokerDetailScreen(): ReactElement {
  return <Screen title="BrokerDetail">{null}</Screen>;
}
