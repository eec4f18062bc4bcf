import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemedRoot} from '../theme/ThemedRoot';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ThemedRoot>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="min-h-20 grow"
          />
          <View
            className="w-full max-w-2xl shrink self-center rounded-t-hero border border-b-0 border-border bg-background"
            style={{paddingBottom: insets.bottom}}>
            <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
              <AppText variant="heading" role="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton
                icon={X}
                label="Close"
                color="muted"
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ThemedRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'rgba(2, 6, 18, 0.6)'},
  content: {gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16},
});
