import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function AdvisorTabScreen(): ReactElement {
  return <Screen title="AdvisorTab">{null}</Screen>;
}
