import {
  useNavigationState,
  type NavigationState,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  ADVISOR_TABS,
  type AdvisorTab,
} from '../../domain/advisor/advisorRecords';
import {AdvisorChat} from './AdvisorChat';

/** The tab navigator's history ends with the current tab. */
function getPreviousTab(state: NavigationState): AdvisorTab {
  const {history, routes} = state as TabNavigationState<ParamListBase>;
  const previousKey = history[history.length - 2]?.key;
  const previousRoute = routes.find(({key}) => key === previousKey);
  return ADVISOR_TABS.find(tab => tab === previousRoute?.name) ?? 'Advisor';
}

export function AdvisorTabScreen(): ReactElement {
  const tab = useNavigationState(getPreviousTab);
  return <AdvisorChat context={{tab}} isTab />;
}
