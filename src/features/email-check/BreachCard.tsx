import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {TaskState} from '../../../core/records';
import {createBreachFix, getLeakedItems} from '../../domain/breachFix';
import {getEmailTaskRef} from '../../domain/email/emailTaskRules';
import type {Breach} from '../../domain/records';
import {findTask} from '../../domain/tasks/taskRecord';
import {Button} from '../../shared/components/Button';
import {Card, Divider} from '../../shared/components/Card';
import {Icon} from '../../shared/components/Icon';
import {LeakedItems, SEVERITY_TONES} from '../../shared/components/LeakedItems';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatMonth} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import {useOpenFix} from '../../shared/hooks/useOpenFix';

const BUTTON_LABELS: Record<TaskState, string> = {
  open: 'Fix',
  inProgress: 'Continue fix',
  done: 'See steps',
};

function formatSubtitle(breach: Breach, isExpanded: boolean): string {
  const [firstItem, ...otherItems] = getLeakedItems(breach);
  const leakSummary =
    otherItems.length > 0
      ? `${firstItem?.label} and ${otherItems.length} more`
      : firstItem?.label;
  return [
    formatMonth(breach.breachDate),
    isExpanded ? breach.domain : leakSummary,
  ]
    .filter(Boolean)
    .join(' · ');
}

type Props = {email: string; breach: Breach; isInitiallyExpanded: boolean};

export function BreachCard({
  email,
  breach,
  isInitiallyExpanded,
}: Props): ReactElement {
  const openFix = useOpenFix();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const ref = getEmailTaskRef(email, breach.id);
  const taskState = useAppData(data => findTask(data, ref)?.state ?? 'open');
  const {priority, severity} = createBreachFix(breach);
  const isDone = taskState === 'done';

  let badge: ReactElement | undefined;
  if (isDone) {
    badge = <Pill tone="success" icon={Check} label="Fixed" />;
  } else if (priority !== 'routine') {
    badge = <Pill tone="danger" label="Urgent" />;
  }

  return (
    <Card>
      <ListRow
        aria-expanded={isExpanded}
        leading={
          <LetterAvatar
            name={breach.title}
            tone={isDone ? 'muted' : SEVERITY_TONES[severity]}
          />
        }
        title={breach.title}
        subtitle={formatSubtitle(breach, isExpanded)}
        badge={badge}
        trailing={
          badge && isExpanded ? undefined : (
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              color="muted"
              size={20}
            />
          )
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <View className="gap-4 p-4">
            <LeakedItems breach={breach} />
            <Button
              variant="secondary"
              label={BUTTON_LABELS[taskState]}
              accessibilityLabel={`${BUTTON_LABELS[taskState]}: ${breach.title}`}
              onPress={() => openFix(ref)}
            />
          </View>
        </>
      )}
    </Card>
  );
}
