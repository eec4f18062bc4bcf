import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function SitesScreen(): ReactElement {
  return <Screen title="Sites">{null}</Screen>;
}
