import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = {duration: 220, dampingRatio: 0.8};

type Props = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode;
  /**
   * For the view that scales. Set `flexGrow` only when the touch target has a
   * definite height: Yoga can expand an auto-height parent to all available space.
   */
  contentStyle?: ViewStyle;
};

/** `className` positions the touch target. Put the visible box in `children`, so that it scales. */
export function SpringPressable({
  children,
  contentStyle,
  ...pressableProps
}: Props): ReactElement {
  const pressDepth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressDepth.get(),
    transform: [{scale: 1 - 0.025 * pressDepth.get()}],
  }));
  return (
    <Pressable
      role="button"
      onPressIn={() => pressDepth.set(withSpring(1, SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRING))}
      {...pressableProps}>
      <Animated.View style={[contentStyle, animatedStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}
