import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import type {Bureau} from '../../../core/records';
import type {AppData} from '../../domain/appData';
import {getItemGain, type FixItem} from '../../domain/score/fixItems';
import {findTask} from '../../domain/tasks/taskRecord';
import {getTaskContent} from '../../domain/tasks/taskTransitions';
import {selectPenalty} from '../../store/selectors';
import {AREAS} from '../areas';
import {formatCount, roundMinutes} from '../formatting/counts';
import {useAppData} from '../hooks/useAppData';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {useOpenFix} from '../hooks/useOpenFix';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {Pill} from './Pill';

type RowDisplay = {
  title: string;
  subtitle: string;
  gain: number;
  isLiftedFreeze: boolean;
};

function getRowDisplay(data: AppData, item: FixItem, now: Date): RowDisplay {
  const content = getTaskContent(data, item);
  const task = findTask(data, item);
  const isLiftedFreeze =
    item.area === 'freeze' &&
    !item.isDone &&
    data.freezes[item.refId]?.state === 'lifted';
  const doneStepCount = task?.steps.filter(step => step.done).length ?? 0;
  let status = `About ${formatCount(roundMinutes(content?.minutes ?? 0), 'minute')}`;
  if (item.isDone) {
    status = AREAS[item.area].singularName;
  } else if (isLiftedFreeze) {
    status = 'Lifted for now';
  } else if (task && doneStepCount > 0) {
    status = `${doneStepCount} of ${task.steps.length} steps done`;
  }
  return {
    title: content?.title ?? AREAS[item.area].singularName,
    subtitle: content?.subject ? `${status}\n${content.subject}` : status,
    gain: getItemGain(item, selectPenalty(data, now)),
    isLiftedFreeze,
  };
}

function getBadge(item: FixItem, gain: number): ReactElement | undefined {
  if (item.isDone) {
    return <Pill tone="success" icon={Check} label="Done" />;
  }
  if (item.priority === 'urgent') {
    return <Pill tone="danger" label="Urgent" />;
  }
  return gain > 0 ? <Pill tone="success" label={`+${gain}`} /> : undefined;
}

export function FixItemRow({item}: {item: FixItem}): ReactElement {
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const {title, subtitle, gain, isLiftedFreeze} = useAppData((data, now) =>
    getRowDisplay(data, item, now),
  );
  const {icon, tone} = AREAS[item.area];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={item.isDone ? 'muted' : tone} />}
      title={title}
      subtitle={subtitle}
      badge={getBadge(item, gain)}
      onPress={() =>
        isLiftedFreeze
          ? navigation.navigate('CreditFreeze', {bureau: item.refId as Bureau})
          : openFix(item)
      }
    />
  );
}
