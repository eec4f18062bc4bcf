import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useRuntime} from '../shared/hooks/useRuntime';
import type {StackParams} from '../shared/routes';
import {useTheme} from '../shared/theme/useTheme';
import {StackNavigator} from './StackNavigator';

export function RootNavigator(): ReactElement {
  const {notifications} = useRuntime().services;
  const {colorScheme, palette} = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.subscribeToPresses(({kind, id}) => {
      if (kind === 'task') {
        navigationRef.navigate('FixDetail', {taskId: id});
      } else {
        navigationRef.navigate('BrokerDetail', {brokerKey: id});
      }
    });
  }, [isReady, navigationRef, notifications]);

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  );
}
