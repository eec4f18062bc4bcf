import type {ReactElement} from 'react';
import {createBreachFix, getLeakedItems} from '../../domain/breachFix';
import {getEmailTaskRef} from '../../domain/email/emailTaskRules';
import type {Breach} from '../../domain/records';
import {ExpandableBreachCard} from '../../shared/components/ExpandableBreachCard';
import {SEVERITY_TONES} from '../../shared/components/LeakedItems';
import {LetterAvatar} from '../../shared/components/LetterAvatar';

/** "Passwords and 2 more" */
function formatLeakSummary(breach: Breach): string | undefined {
  const [firstItem, ...otherItems] = getLeakedItems(breach);
  return otherItems.length > 0
    ? `${firstItem?.label} and ${otherItems.length}\u00a0more`
    : firstItem?.label;
}

type Props = {email: string; breach: Breach; isInitiallyExpanded: boolean};

export function BreachCard({
  email,
  breach,
  isInitiallyExpanded,
}: Props): ReactElement {
  const {priority, severity} = createBreachFix(breach);
  return (
    <ExpandableBreachCard
      breach={breach}
      taskRef={getEmailTaskRef(email, breach.id)}
      summary={formatLeakSummary(breach)}
      warningLabel={priority === 'routine' ? undefined : 'Urgent'}
      leading={
        <LetterAvatar name={breach.title} tone={SEVERITY_TONES[severity]} />
      }
      isInitiallyExpanded={isInitiallyExpanded}
    />
  );
}
