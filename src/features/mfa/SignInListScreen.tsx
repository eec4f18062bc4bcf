import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function SignInListScreen(): ReactElement {
  return <Screen title="SignInList">{null}</Screen>;
}
