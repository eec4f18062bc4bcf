import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {DiscardChangesSheet} from '../../../shared/components/DiscardChangesSheet';
import type {AdvisorForm} from '../useAdvisorForm';

/** Guards only typed text: a prefilled or suggested question is the form's default value. */
export function DraftGuard({form}: {form: AdvisorForm}): ReactElement {
  const {isDirty} = useFormState({control: form.control});
  return (
    <DiscardChangesSheet
      hasChanges={isDirty && form.pendingQuestion === undefined}
      title="Leave without asking?"
      text="The question you typed will be cleared."
      confirmLabel="Leave"
    />
  );
}
