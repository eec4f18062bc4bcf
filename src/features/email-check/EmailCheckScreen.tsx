import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function EmailCheckScreen(): ReactElement {
  return <Screen title="EmailCheck">{null}</Screen>;
}
