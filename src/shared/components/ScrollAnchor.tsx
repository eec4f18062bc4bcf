import {useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';

const TOP_MARGIN = 8;

type Props = {
  /** The scroll view whose direct child this is. */
  scrollRef: RefObject<ScrollView | null>;
  isEnabled?: boolean;
  children: ReactNode;
};

/** Scrolls its children to the top of the view when they first appear. */
export function ScrollAnchor({
  scrollRef,
  isEnabled = true,
  children,
}: Props): ReactElement {
  const hasAppeared = useRef(false);

  function scrollOnFirstLayout({nativeEvent}: LayoutChangeEvent): void {
    if (isEnabled && !hasAppeared.current) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - TOP_MARGIN),
      });
    }
    hasAppeared.current = true;
  }

  return <View onLayout={scrollOnFirstLayout}>{children}</View>;
}
