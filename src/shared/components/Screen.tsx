import type {ReactElement, ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenHeader} from './ScreenHeader';
import {UnsavedChangesBanner} from './UnsavedChangesBanner';

/** The `contentContainerStyle` of a FlashList inside a `ScreenFrame`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: 16,
  paddingTop: 8,
  paddingBottom: 24,
};

type FrameProps = {
  /** Shows the header with a back button. A tab's screen has none. */
  title?: string;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
  /** Stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** The tab bar, not the screen, then clears the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
};

/** Header, footer, safe areas and keyboard avoidance around content that scrolls by itself. */
export function ScreenFrame({
  title,
  headerAction,
  footer,
  isTab = false,
  children,
}: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // The keyboard covers the bottom inset, so the offset removes that gap.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}>
        {title !== undefined && (
          <ScreenHeader title={title} action={headerAction} />
        )}
        <UnsavedChangesBanner />
        <View className="w-full max-w-2xl flex-1 self-center">{children}</View>
        {footer ? (
          <View
            className="border-t border-border bg-surface"
            style={{paddingBottom: bottomInset}}>
            <View className="w-full max-w-2xl gap-1 self-center px-4 py-3">
              {footer}
            </View>
          </View>
        ) : (
          <View style={{height: bottomInset}} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

type Props = FrameProps &
  Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> & {
    scrollRef?: Ref<ScrollView>;
  };

/** A `ScreenFrame` whose children scroll in one padded column. */
export function Screen({
  children,
  refreshControl,
  scrollEnabled,
  scrollRef,
  ...frameProps
}: Props): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {...LIST_CONTENT_STYLE, flexGrow: 1, gap: 12},
});
