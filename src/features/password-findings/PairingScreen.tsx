import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function PairingScreen(): ReactElement {
  return <Screen title="Pairing">{null}</Screen>;
}
