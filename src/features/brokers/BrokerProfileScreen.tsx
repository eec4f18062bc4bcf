import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function BrokerProfileScreen(): ReactElement {
  return <Screen title="BrokerProfile">{null}</Screen>;
}
