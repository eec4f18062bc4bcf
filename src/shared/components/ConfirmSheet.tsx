import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';

type Props = Omit<SheetProps, 'children'> & {
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  isConfirming?: boolean;
  children?: ReactNode;
};

/** Confirms a destructive action. */
export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  isConfirming,
  children,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <AppText color="muted">{text}</AppText>
      {children}
      <View className="gap-1 pt-2">
        <Button
          variant="danger"
          label={confirmLabel}
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button variant="text" label="Cancel" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
