import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import type {ScamInputType} from '../../domain/scam/scamRecords';
import {Button} from '../../shared/components/Button';
import {DiscardChangesSheet} from '../../shared/components/DiscardChangesSheet';
import {FailureNotice} from '../../shared/components/FailureNotice';
import {PageTitle} from '../../shared/components/Headings';
import {Screen} from '../../shared/components/Screen';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {SkeletonRows} from '../../shared/components/SkeletonRows';
import {CheckTermsCard} from './input/CheckTermsCard';
import {MessageField} from './input/MessageField';
import {ScamHistory} from './input/ScamHistory';
import {useScamForm} from './input/useScamForm';
import {CropStep} from './photo/CropStep';
import {PhotoPrompt} from './photo/PhotoPrompt';
import {usePhotoInput} from './photo/usePhotoInput';

const INPUT_OPTIONS: {value: ScamInputType; label: string}[] = [
  {value: 'text', label: 'Text'},
  {value: 'image', label: 'Photo'},
  {value: 'email', label: 'Email'},
];

export function ScamCheckScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isCropping, setIsCropping] = useState(false);
  const isFocused = useIsFocused();
  const form = useScamForm();
  const photoInput = usePhotoInput(() => setIsCropping(true));

  if (isCropping && photoInput.recognizedPhoto) {
    return (
      <CropStep
        {...photoInput.recognizedPhoto}
        onCancel={() => setIsCropping(false)}
        onConfirm={text => {
          form.setPhotoText(text);
          setIsCropping(false);
        }}
      />
    );
  }

  function submitForm(): void {
    scrollRef.current?.scrollTo({y: 0});
    form.submit();
  }

  const needsPhoto = form.inputType === 'image' && !form.isReviewingPhoto;
  const footer = needsPhoto ? (
    <Button
      label={photoInput.isReading ? 'Reading the photo' : 'Choose a photo'}
      isLoading={photoInput.isReading}
      onPress={photoInput.pickPhoto}
    />
  ) : (
    <Button
      label={form.isPending ? 'Checking' : 'Check this message'}
      isLoading={form.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen title="Scam check" scrollRef={scrollRef} footer={footer}>
      <PageTitle title="Is it a scam?" />
      <SegmentedControl
        label="What to check"
        options={INPUT_OPTIONS}
        value={form.inputType}
        onChange={form.selectInputType}
      />
      {form.failure && (
        <FailureNotice
          failure={form.failure}
          consequence="This message was not checked, so don't trust it yet. Nothing was counted."
        />
      )}
      {needsPhoto ? (
        <PhotoPrompt status={photoInput.status} />
      ) : (
        <MessageField
          key={form.inputType}
          control={form.control}
          inputType={form.inputType}
          isDisabled={form.isPending}
          onClearPhoto={form.endPhotoReview}
          onCropAgain={() => setIsCropping(true)}
        />
      )}
      {form.isPending ? (
        <SkeletonRows label="Checking the message" />
      ) : (
        <>
          <CheckTermsCard />
          <ScamHistory />
        </>
      )}
      <DiscardChangesSheet
        hasChanges={isFocused && form.hasDraft}
        title="Leave without checking?"
        text="The text you entered will be cleared."
        confirmLabel="Leave"
      />
    </Screen>
  );
}
