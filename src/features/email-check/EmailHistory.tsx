import type {ReactElement} from 'react';
import type {EmailCheck} from '../../domain/records';
import {ListCard} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {ListRow} from '../../shared/components/ListRow';
import {formatDate} from '../../shared/formatting/dates';
import {formatCheckOutcome} from '../../shared/formatting/emailChecks';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import type {Tone} from '../../shared/theme/tones';
import {selectEmailChecks} from '../../store/selectors';

function getTone({status, breachIds}: EmailCheck): Tone {
  if (status === 'error') {
    return 'warning';
  }
  return breachIds.length > 0 ? 'danger' : 'muted';
}

export function EmailHistory(): ReactElement | null {
  const navigation = useAppNavigation();
  const checks = useAppData(selectEmailChecks);
  if (checks.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier checks">
      <ListCard>
        {checks.map(check => (
          <ListRow
            key={check.id}
            leading={<LetterAvatar name={check.email} tone={getTone(check)} />}
            title={check.email}
            subtitle={`${formatDate(check.checkedAt)} · ${formatCheckOutcome(check)}`}
            onPress={() =>
              navigation.navigate('EmailResult', {checkId: check.id})
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
