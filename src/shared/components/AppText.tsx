import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-title font-extrabold tracking-tight',
  heading: 'text-heading font-bold',
  section: 'text-section font-bold',
  strong: 'text-body font-semibold',
  body: 'text-body',
  secondary: 'text-secondary',
  secondaryStrong: 'text-secondary font-semibold',
  label: 'text-label font-semibold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  'on-accent': 'text-on-accent',
  white: 'text-white',
};

type Props = TextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: keyof typeof COLOR_CLASSES;
};

export function AppText({
  variant = 'body',
  color = 'text',
  className,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'heading' ? 1.4 : 2
      }
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
