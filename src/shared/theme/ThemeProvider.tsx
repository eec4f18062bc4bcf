import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppData} from '../hooks/useAppData';
import {ThemedRoot} from './ThemedRoot';
import {ColorSchemeContext} from './useTheme';

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const preference = useAppData(data => data.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemedRoot>{children}</ThemedRoot>
    </ColorSchemeContext>
  );
}
