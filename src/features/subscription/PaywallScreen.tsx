import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function PaywallScreen(): ReactElement {
  return <Screen title="Paywall">{null}</Screen>;
}
