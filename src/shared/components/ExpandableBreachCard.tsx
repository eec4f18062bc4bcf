import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {TaskState} from '../../../core/records';
import type {Breach} from '../../domain/records';
import {findTask, type TaskRef} from '../../domain/tasks/taskRecord';
import {formatMonth} from '../formatting/dates';
import {useAppData} from '../hooks/useAppData';
import {useOpenFix} from '../hooks/useOpenFix';
import {Button} from './Button';
import {Card, Divider} from './Card';
import {Icon} from './Icon';
import {LeakedItems} from './LeakedItems';
import {ListRow} from './ListRow';
import {Pill} from './Pill';

const BUTTON_LABELS: Record<TaskState, string> = {
  open: 'Fix',
  inProgress: 'Continue fix',
  done: 'See the fix',
};

type Props = {
  breach: Breach;
  taskRef: TaskRef;
  /** Follows the breach's month in the subtitle. */
  detail?: string;
  /** A second subtitle line, while the card is collapsed. */
  summary?: string;
  /** A pill that shows until the breach is fixed. */
  warningLabel?: string;
  leading?: ReactNode;
  isInitiallyExpanded: boolean;
};

/** A breach that opens to show what leaked and its fix. */
export function ExpandableBreachCard({
  breach,
  taskRef,
  detail,
  summary,
  warningLabel,
  leading,
  isInitiallyExpanded,
}: Props): ReactElement {
  const openFix = useOpenFix();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const taskState = useAppData(
    data => findTask(data, taskRef)?.state ?? 'open',
  );
  const month = formatMonth(breach.breachDate);
  const dateLine = detail ? `${month} · ${detail}` : month;
  const warningPill = warningLabel && (
    <Pill tone="danger" label={warningLabel} />
  );
  return (
    <Card>
      <ListRow
        aria-expanded={isExpanded}
        leading={leading}
        title={breach.title}
        subtitle={summary && !isExpanded ? `${dateLine}\n${summary}` : dateLine}
        badge={
          taskState === 'done' ? (
            <Pill tone="success" icon={Check} label="Fixed" />
          ) : (
            warningPill
          )
        }
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="muted"
            size={20}
          />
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
              accessibilityLabel={`${BUTTON_LABELS[taskState]}: ${breach.title}, ${month}`}
              onPress={() => openFix(taskRef)}
            />
          </View>
        </>
      )}
    </Card>
  );
}
