import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function EmailResultScreen(): ReactElement {
  return <Screen title="EmailResult">{null}</Screen>;
}
