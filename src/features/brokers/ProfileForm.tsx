import {yupResolver} from '@hookform/resolvers/yup';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useState, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import type {BrokerProfile} from '../../domain/brokers/brokerProfile';
import {
  createProfileFormValues,
  profileFormSchema,
} from '../../domain/brokers/profileForm';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {DiscardChangesSheet} from '../../shared/components/DiscardChangesSheet';
import {PageTitle} from '../../shared/components/Headings';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {
  deleteBrokerProfile,
  saveBrokerProfile,
} from '../../store/actions/brokerProfileActions';
import {ProfileFields} from './ProfileFields';

export const PROFILE_SCREEN_TITLE = 'Your details';

export function ProfileForm({
  profile,
}: {
  profile: BrokerProfile | undefined;
}): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    resolver: yupResolver(profileFormSchema),
    defaultValues: createProfileFormValues(profile),
  });
  const submit = useAsyncAction(() =>
    form.handleSubmit(async values => {
      await saveBrokerProfile(runtime, values);
      setIsFinished(true);
    })(),
  );

  // Leaves after the render that turns off `DiscardChangesSheet`.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function deleteProfile(): void {
    deleteBrokerProfile(runtime);
    setIsConfirmingDelete(false);
    setIsFinished(true);
  }

  const footer = (
    <>
      {submit.failure && (
        <AppText
          role="alert"
          variant="secondary"
          color="danger"
          className="pb-1">
          We couldn't encrypt your details, so they weren't saved. Please try
          again.
        </AppText>
      )}
      <Button label="Save" isLoading={submit.isPending} onPress={submit.run} />
    </>
  );

  return (
    <Screen title={PROFILE_SCREEN_TITLE} footer={footer}>
      <PageTitle
        title="Type it once"
        subtitle="We use this to fill in searches and removal emails. Give the name and town on your mail."
      />
      <FormProvider {...form}>
        <ProfileFields onSubmit={submit.run} />
      </FormProvider>
      <Notice
        icon={Lock}
        text="Encrypted on this phone, and never sent to Porchlight. A site sees these details only when you open its search or send it an email."
      />
      {profile && (
        <Button
          variant="dangerText"
          label="Delete my details"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title="Delete your details?"
        text="Searches will no longer be filled in. Your progress with each site stays."
        confirmLabel="Delete"
        onConfirm={deleteProfile}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <DiscardChangesSheet
        hasChanges={form.formState.isDirty && !isFinished}
        title="Leave without saving?"
        text="What you typed will be lost."
        confirmLabel="Discard changes"
      />
    </Screen>
  );
}
