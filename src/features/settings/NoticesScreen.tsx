import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function NoticesScreen(): ReactElement {
  return <Screen title="Notices">{null}</Screen>;
}
