import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export function ScreenHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="section"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center">
        {title}
      </AppText>
      <View className="min-w-12">{action}</View>
    </View>
  );
}
