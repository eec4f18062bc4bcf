import {vars} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {getColorVariables} from '../../../core/palette';
import {useTheme} from './useTheme';

const VARIABLES = {
  light: vars(getColorVariables('light')),
  dark: vars(getColorVariables('dark')),
};

/** Defines the color variables of the Tailwind theme. A `Modal` needs its own. */
export function ThemedRoot({children}: {children: ReactNode}): ReactElement {
  const {colorScheme} = useTheme();
  return (
    <View className="flex-1" style={VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
