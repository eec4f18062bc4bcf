import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {refreshApp} from '../../store/actions/lifecycle';
import {useTheme} from '../theme/useTheme';
import {useAsyncAction} from './useAsyncAction';
import {useRuntime} from './useRuntime';

/** Returns the pull-to-refresh control that checks sites, syncs and renews the plan. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const runtime = useRuntime();
  const {palette} = useTheme();
  const refresh = useAsyncAction(() => refreshApp(runtime));
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
