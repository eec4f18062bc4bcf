import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function CreditFreezeScreen(): ReactElement {
  return <Screen title="CreditFreeze">{null}</Screen>;
}
