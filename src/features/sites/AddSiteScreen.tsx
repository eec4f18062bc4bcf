import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function AddSiteScreen(): ReactElement {
  return <Screen title="AddSite">{null}</Screen>;
}
