import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function ScamCheckScreen(): ReactElement {
  return <Screen title="ScamCheck">{null}</Screen>;
}
