import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {ListCard} from './Card';

/** `label` tells screen readers what is loading. */
export function SkeletonRows({
  label,
  rowCount = 3,
}: {
  label: string;
  rowCount?: number;
}): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={animatedStyle}>
        <ListCard>
          {Array.from({length: rowCount}, (_, index) => (
            <View key={index} className="flex-row items-center gap-3 p-4">
              <View className="h-11 w-11 rounded-icon bg-muted-soft" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-1/2 rounded-full bg-muted-soft" />
                <View className="h-3 w-3/4 rounded-full bg-muted-soft" />
              </View>
            </View>
          ))}
        </ListCard>
      </Animated.View>
    </View>
  );
}
