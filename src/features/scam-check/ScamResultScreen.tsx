import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function ScamResultScreen(): ReactElement {
  return <Screen title="ScamResult">{null}</Screen>;
}
