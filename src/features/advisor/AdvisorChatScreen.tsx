import type {ReactElement} from 'react';
import type {ScreenProps} from '../../shared/routes';
import {AdvisorChat} from './AdvisorChat';

export function AdvisorChatScreen({
  route,
}: ScreenProps<'AdvisorChat'>): ReactElement {
  return <AdvisorChat context={route.params} isTab={false} />;
}
