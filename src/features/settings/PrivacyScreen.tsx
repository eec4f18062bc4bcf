import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
