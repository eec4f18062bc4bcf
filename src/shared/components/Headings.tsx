import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

export function PageTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <View className="gap-1">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="muted">{subtitle}</AppText>}
    </View>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2.5 pt-2">
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
