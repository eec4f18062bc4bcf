import {clsx} from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {AppText} from '../../../shared/components/AppText';
import {Icon} from '../../../shared/components/Icon';
import {Pill} from '../../../shared/components/Pill';
import {SpringPressable} from '../../../shared/components/SpringPressable';
import {TextLink} from '../../../shared/components/TextLink';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import type {AdvisorContext} from '../../../shared/routes';
import {useTheme} from '../../../shared/theme/useTheme';
import type {AdvisorForm} from '../useAdvisorForm';
import {RequestSheet} from './RequestSheet';

type Props = {form: AdvisorForm; context: AdvisorContext; canSend: boolean};

export function Composer({form, context, canSend}: Props): ReactElement {
  const {palette, colorScheme} = useTheme();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'question',
  });
  const [isRequestVisible, setIsRequestVisible] = useState(false);
  const error = fieldState.error?.message;
  const isPending = form.pendingQuestion !== undefined;
  const isSendDisabled = isPending || !canSend;
  useAnnouncement(error);
  return (
    <View className="-mt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full py-2">
          <Pill icon={Compass} tone="muted" label={`From ${context.tab}`} />
        </View>
        <TextLink
          label="What's sent"
          onPress={() => setIsRequestVisible(true)}
        />
      </View>
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Your question"
          placeholder="Ask a question"
          multiline
          value={isPending ? '' : field.value}
          onChangeText={field.onChange}
          readOnly={isPending}
          maxFontSizeMultiplier={2}
          keyboardAppearance={colorScheme}
          placeholderTextColor={palette.muted}
          className={clsx(
            'max-h-32 min-h-[52px] min-w-0 flex-1 rounded-button border-[1.5px] bg-background px-4 py-3 text-input text-text',
            error ? 'border-danger' : 'border-outline',
          )}
        />
        <SpringPressable
          aria-label="Send"
          disabled={isSendDisabled}
          onPress={form.submitQuestion}>
          <View
            className={clsx(
              'h-[52px] w-[52px] items-center justify-center rounded-button bg-accent',
              isSendDisabled ? 'opacity-40' : 'opacity-100',
            )}>
            <Icon icon={ArrowUp} color="on-accent" size={24} />
          </View>
        </SpringPressable>
      </View>
      {error !== undefined && (
        <AppText variant="secondary" color="danger" className="pt-1.5">
          {error}
        </AppText>
      )}
      {isRequestVisible && (
        <RequestSheet
          request={{...context, question: field.value}}
          onClose={() => setIsRequestVisible(false)}
        />
      )}
    </View>
  );
}
