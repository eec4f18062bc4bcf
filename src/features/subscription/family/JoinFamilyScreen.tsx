import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import {
  invitationCodeSchema,
  type FamilyRole,
} from '../../../domain/plans/family';
import {getRequestFailure} from '../../../services/requestFailure';
import {Button} from '../../../shared/components/Button';
import {FailureNotice} from '../../../shared/components/FailureNotice';
import {PageTitle} from '../../../shared/components/Headings';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {TextField} from '../../../shared/components/TextField';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {joinFamily} from '../../../store/actions/familyActions';
import {FamilyFacts} from './FamilyFacts';

const resolver = yupResolver(object({code: invitationCodeSchema}));

const CODE_ERRORS: Partial<Record<string, string>> = {
  invitation_not_found:
    "We don't recognize this code. Check it, or ask for a new one.",
  invitation_used: 'This code was used on another phone. Ask for a new one.',
  family_plan_ended: 'This family plan has ended. Ask its owner to renew it.',
  already_member:
    'This phone is in another family plan. Ask its owner to remove you first.',
};

const ROLE_NOTICES: Partial<Record<FamilyRole, {title: string; text: string}>> =
  {
    lapsed: {
      title: 'The family plan you were in has ended',
      text: "If its owner renews within 30 days, you're back in automatically.",
    },
    revoked: {
      title: 'You were removed from a family plan',
      text: 'Your results are still on this phone. Ask for a new code to join again.',
    },
  };

export function JoinFamilyScreen({role}: {role: FamilyRole}): ReactElement {
  const runtime = useRuntime();
  const roleNotice = ROLE_NOTICES[role];
  const {control, handleSubmit, setError} = useForm({
    resolver,
    defaultValues: {code: ''},
  });

  const join = useAsyncAction(async (code: string) => {
    Keyboard.dismiss();
    try {
      await joinFamily(runtime, code);
    } catch (error) {
      const message = CODE_ERRORS[getRequestFailure(error).code ?? ''];
      if (message === undefined) {
        throw error;
      }
      setError('code', {message});
    }
  });
  const submitForm = handleSubmit(
    ({code}) => join.run(code),
    join.clearFailure,
  );

  return (
    <Screen
      title="Family"
      footer={
        <Button
          label="Join"
          isLoading={join.isPending}
          onPress={() => void submitForm()}
        />
      }>
      {roleNotice && <Notice tone="warning" {...roleNotice} />}
      <PageTitle
        title="Join a family plan"
        subtitle="Enter the code from the person who pays for it. You don't need an account."
      />
      <Controller
        control={control}
        name="code"
        render={({field, fieldState}) => (
          <TextField
            label="Invitation code"
            placeholder="XXXX-XXXX-XXXX-XXXX"
            hint="Capitals, spaces and dashes don't matter."
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            readOnly={join.isPending}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
          />
        )}
      />
      {join.failure && (
        <FailureNotice
          failure={join.failure}
          consequence="You haven't joined yet. Try the same code again."
        />
      )}
      <FamilyFacts />
    </Screen>
  );
}
