import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function BrokersScreen(): ReactElement {
  return <Screen title="Brokers">{null}</Screen>;
}
