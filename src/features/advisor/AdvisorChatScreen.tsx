import type {ReactElement} from 'react';
import {Screen} from '../../shared/components/Screen';

// HANDOVER
export function AdvisorChatScreen(): ReactElement {
  return <Screen title="AdvisorChat">{null}</Screen>;
}
