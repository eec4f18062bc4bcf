import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Illustration} from './Illustration';

type Props = ComponentProps<typeof Illustration> & {
  title: string;
  text: string;
  /** The action, unless the screen's footer holds it. */
  children?: ReactNode;
};

/** An empty, failed or finished state. */
export function StateView({
  title,
  text,
  children,
  ...illustrationProps
}: Props): ReactElement {
  return (
    <View className="grow justify-center gap-4 px-2 py-6">
      <Illustration {...illustrationProps} />
      <View className="gap-2">
        <AppText variant="heading" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}
