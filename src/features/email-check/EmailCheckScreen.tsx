import {yupResolver} from '@hookform/resolvers/yup';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import {
  emailAddressSchema,
  suggestAddressCorrection,
} from '../../domain/email/emailAddress';
import {canCheckEmail, isFreeTier} from '../../domain/plans/quotas';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {FailureNotice} from '../../shared/components/FailureNotice';
import {PageTitle} from '../../shared/components/Headings';
import {Screen} from '../../shared/components/Screen';
import {SkeletonRows} from '../../shared/components/SkeletonRows';
import {TextField} from '../../shared/components/TextField';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../shared/routes';
import {checkEmail} from '../../store/actions/emailActions';
import {CorrectionSheet, type Correction} from './CorrectionSheet';
import {EmailHistory} from './EmailHistory';

const resolver = yupResolver(object({email: emailAddressSchema}));

function useQuotaHint(): string | undefined {
  return useAppData((data, now) => {
    if (!isFreeTier(data, now)) {
      return undefined;
    }
    return canCheckEmail(data, now)
      ? "This uses this month's one free check."
      : "You've used this month's free check.";
  });
}

export function EmailCheckScreen({
  navigation,
}: ScreenProps<'EmailCheck'>): ReactElement {
  const runtime = useRuntime();
  const quotaHint = useQuotaHint();
  const [correction, setCorrection] = useState<Correction>();
  const {control, handleSubmit, reset, setValue} = useForm({
    resolver,
    defaultValues: {email: ''},
  });

  const check = useAsyncAction(async (email: string) => {
    const outcome = await checkEmail(runtime, email);
    if (outcome.status === 'checked') {
      reset();
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (outcome.status === 'checked') {
      navigation.navigate('EmailResult', {checkId: outcome.checkId});
    } else if (outcome.status === 'quotaExhausted') {
      navigation.navigate('Paywall', {reason: 'emailQuota'});
    }
  });

  const submitForm = handleSubmit(({email}) => {
    Keyboard.dismiss();
    const suggestedEmail = suggestAddressCorrection(email);
    if (suggestedEmail) {
      setCorrection({typedEmail: email, suggestedEmail});
    } else {
      check.run(email);
    }
  });

  function checkChosenEmail(email: string): void {
    setCorrection(undefined);
    setValue('email', email);
    check.run(email);
  }

  return (
    <Screen
      title="Email check"
      footer={
        <Button
          label={check.isPending ? 'Checking' : 'Check this address'}
          isLoading={check.isPending}
          onPress={() => void submitForm()}
        />
      }>
      <PageTitle
        title="Has your email leaked?"
        subtitle="We'll look for it in known data breaches."
      />
      <Controller
        control={control}
        name="email"
        render={({field, fieldState}) => (
          <TextField
            label="Email address"
            placeholder="name@example.com"
            hint={quotaHint}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            readOnly={check.isPending}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
          />
        )}
      />
      {check.failure && (
        <FailureNotice
          failure={check.failure}
          consequence={
            check.failure.code === 'index_empty'
              ? 'This server has no breach lists to search yet, so your address was not checked.'
              : 'Your address was not checked, and nothing was counted.'
          }
        />
      )}
      {check.isPending ? (
        <SkeletonRows label="Searching known breaches" />
      ) : (
        <>
          <Card className="p-4">
            <DetailRow
              icon={EyeOff}
              title="We don't keep your address"
              text="Your phone sends a scrambled form of it. The result is saved only on this phone."
            />
          </Card>
          <EmailHistory />
        </>
      )}
      {correction && (
        <CorrectionSheet
          correction={correction}
          onChoose={checkChosenEmail}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </Screen>
  );
}
