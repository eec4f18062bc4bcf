import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {FixTask} from '../../domain/records';
import {AREAS} from '../../shared/areas';
import {AppText} from '../../shared/components/AppText';
import {Pill} from '../../shared/components/Pill';
import {roundMinutes} from '../../shared/formatting/counts';

export function FixHeading({task}: {task: FixTask}): ReactElement {
  const {singularName, tone} = AREAS[task.area];
  const isDone = task.state === 'done';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Pill
          tone={tone}
          label={
            task.priority === 'urgent' && !isDone ? 'Urgent' : singularName
          }
        />
        <Pill
          tone="muted"
          icon={Clock}
          label={`${roundMinutes(task.minutes)} min`}
        />
      </View>
      <AppText variant="title" role="heading">
        {task.title}
      </AppText>
      {task.subject !== undefined && (
        <AppText variant="secondaryStrong">{task.subject}</AppText>
      )}
      {!isDone && <AppText color="muted">{task.summary}</AppText>}
    </View>
  );
}
