import {clsx} from 'clsx';
import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';

type Props = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  error,
  className,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const {palette, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';
  const footnote = error ?? hint;
  return (
    <View className="gap-1.5">
      <AppText variant="secondaryStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-h-[52px] rounded-button border-[1.5px] bg-surface px-4 py-3 text-input text-text',
          error ? 'border-danger' : validBorderClass,
          className,
        )}
        {...inputProps}
      />
      {footnote !== undefined && (
        <AppText variant="secondary" color={error ? 'danger' : 'muted'}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
