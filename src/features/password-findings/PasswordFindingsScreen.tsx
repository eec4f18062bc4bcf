import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function PasswordFindingsScreen(): ReactElement {
  return <Screen title="PasswordFindings">{null}</Screen>;
}
