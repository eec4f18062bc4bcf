import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {CropHandle, Rectangle} from '../../../domain/scam/cropGeometry';

type Props = {
  handle: CropHandle;
  /** The touch target, in points. */
  bounds: Rectangle;
  crop: Rectangle;
  onDrag: (
    initialCrop: Rectangle,
    handle: CropHandle,
    translationX: number,
    translationY: number,
  ) => void;
  children: ReactNode;
};

export function CropHandleView({
  handle,
  bounds,
  crop,
  onDrag,
  children,
}: Props): ReactElement {
  // The handle moves with the finger, so the translation is measured in window coordinates.
  const dragStart = useRef({crop, x: 0, y: 0});
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({absoluteX, absoluteY}) => {
      dragStart.current = {crop, x: absoluteX, y: absoluteY};
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      const {crop: initialCrop, x, y} = dragStart.current;
      onDrag(initialCrop, handle, absoluteX - x, absoluteY - y);
    },
  });
  return (
    <View className="absolute" style={bounds}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID={`crop-${handle}`}
          className="h-full w-full items-center justify-center">
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
