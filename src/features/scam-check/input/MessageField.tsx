import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Crop from 'lucide-react-native/icons/crop';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {View} from 'react-native';
import type {ScamFormValues} from '../../../domain/scam/scamInput';
import type {ScamInputType} from '../../../domain/scam/scamRecords';
import {Button} from '../../../shared/components/Button';
import {ButtonRow} from '../../../shared/components/ButtonRow';
import {Notice} from '../../../shared/components/Notice';
import {TextField} from '../../../shared/components/TextField';
import {formatCount} from '../../../shared/formatting/counts';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';

/** A native text field stalls on longer text, such as an email's source. */
const MAX_EDITABLE_LENGTH = 20_000;

const FIELD_LABELS: Record<
  ScamInputType,
  {label: string; placeholder?: string; hint?: string}
> = {
  text: {
    label: 'Message',
    placeholder: 'Copy the message, then paste it here',
  },
  image: {
    label: 'Text from your photo',
    hint: 'Fix anything we misread. Only this text is sent, never the photo.',
  },
  email: {
    label: 'Email message',
    placeholder: 'Paste the email with its From line',
  },
};

function LongTextSummary({
  length,
  error,
}: {
  length: number;
  error: string | undefined;
}): ReactElement {
  useAnnouncement(error);
  return (
    <Notice
      icon={FileText}
      tone={error ? 'danger' : 'accent'}
      title={`${formatCount(length, 'character')} pasted`}
      text={error ?? "That's too much to show here. Go ahead and check it."}
    />
  );
}

type Props = {
  control: Control<ScamFormValues>;
  inputType: ScamInputType;
  isDisabled: boolean;
  onClearPhoto: () => void;
  onCropAgain: () => void;
};

export function MessageField({
  control,
  inputType,
  isDisabled,
  onClearPhoto,
  onCropAgain,
}: Props): ReactElement {
  const {services} = useRuntime();
  const {field, fieldState} = useController({control, name: inputType});
  const paste = useAsyncAction(async () => {
    const text = await services.clipboard.getText();
    if (text.trim() === '') {
      throw new Error('The clipboard holds no text');
    }
    field.onChange(text);
  });
  const isPhoto = inputType === 'image';
  const error = paste.failure
    ? 'There is nothing to paste. Copy the message first.'
    : fieldState.error?.message;

  function changeText(text: string): void {
    paste.clearFailure();
    field.onChange(text);
  }

  function clearText(): void {
    changeText('');
    if (isPhoto) {
      onClearPhoto();
    }
  }

  return (
    <View className="gap-3">
      {field.value.length > MAX_EDITABLE_LENGTH ? (
        <LongTextSummary length={field.value.length} error={error} />
      ) : (
        <TextField
          {...FIELD_LABELS[inputType]}
          multiline
          value={field.value}
          error={error}
          onChangeText={changeText}
          readOnly={isDisabled}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          className="h-44"
        />
      )}
      <ButtonRow>
        {isPhoto && (
          <Button
            variant="secondary"
            icon={Crop}
            label="Crop again"
            className="grow"
            isDisabled={isDisabled}
            onPress={onCropAgain}
          />
        )}
        {field.value === '' && !isPhoto ? (
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label="Paste"
            className="grow"
            onPress={paste.run}
          />
        ) : (
          <Button
            variant="secondary"
            label="Clear"
            className="grow"
            isDisabled={isDisabled}
            onPress={clearText}
          />
        )}
      </ButtonRow>
    </View>
  );
}
