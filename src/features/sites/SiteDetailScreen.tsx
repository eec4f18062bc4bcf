import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function SiteDetailScreen(): ReactElement {
  return <Screen title="SiteDetail">{null}</Screen>;
}
