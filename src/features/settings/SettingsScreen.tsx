import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
