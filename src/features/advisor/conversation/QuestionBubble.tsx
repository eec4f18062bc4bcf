import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../shared/components/AppText';
import {Icon} from '../../../shared/components/Icon';

type Props = {text: string; pastedExcerpt: string | undefined};

export function QuestionBubble({text, pastedExcerpt}: Props): ReactElement {
  return (
    <View className="items-end gap-1 pl-10 pt-2">
      {pastedExcerpt !== undefined && (
        <View className="max-w-full flex-row items-center gap-2 rounded-button bg-muted-soft px-3 py-2">
          <Icon icon={Paperclip} color="muted" size={16} />
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={2}
            className="shrink">
            {pastedExcerpt}
          </AppText>
        </View>
      )}
      <View className="max-w-full rounded-card rounded-br-md bg-accent px-4 py-2.5">
        <AppText selectable color="on-accent">
          {text}
        </AppText>
      </View>
    </View>
  );
}
