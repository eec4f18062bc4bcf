import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

/** Give each button `className="grow"`. They stack when they do not fit side by side. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
