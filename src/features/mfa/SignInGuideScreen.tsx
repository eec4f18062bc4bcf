import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function SignInGuideScreen(): ReactElement {
  return <Screen title="SignInGuide">{null}</Screen>;
}
