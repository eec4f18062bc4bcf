import type {ReactElement, ReactNode} from 'react';
import Animated, {FadeInDown} from 'react-native-reanimated';

const STAGGER_MS = 45;
const MAXIMUM_STAGGER_INDEX = 6;

/** Fades its children in after those with a lower `index`. Reanimated skips it under reduced motion. */
export function Entrance({
  index = 0,
  children,
}: {
  index?: number;
  children: ReactNode;
}): ReactElement {
  const delayMs = Math.min(index, MAXIMUM_STAGGER_INDEX) * STAGGER_MS;
  return (
    <Animated.View entering={FadeInDown.duration(260).delay(delayMs)}>
      {children}
    </Animated.View>
  );
}
