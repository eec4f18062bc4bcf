import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function ScamRecoveryScreen(): ReactElement {
  return <Screen title="ScamRecovery">{null}</Screen>;
}
