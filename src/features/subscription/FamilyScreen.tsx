import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function FamilyScreen(): ReactElement {
  return <Screen title="Family">{null}</Screen>;
}
