import type {ReactElement} from 'react';
import {DiscardChangesSheet} from '../../../shared/components/DiscardChangesSheet';
import {useHasTypedText, type AdvisorForm} from '../useAdvisorForm';

export function DraftGuard({form}: {form: AdvisorForm}): ReactElement {
  const hasTypedText = useHasTypedText(form);
  return (
    <DiscardChangesSheet
      hasChanges={hasTypedText && form.pendingQuestion === undefined}
      title="Leave without asking?"
      text="The question you typed will be cleared."
      confirmLabel="Leave"
    />
  );
}
