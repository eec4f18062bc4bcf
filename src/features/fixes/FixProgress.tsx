import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {FixTask} from '../../domain/records';
import {getScoreGain} from '../../domain/score/score';
import {AppText} from '../../shared/components/AppText';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {formatCount} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {selectPenalty} from '../../store/selectors';

export function FixProgress({task}: {task: FixTask}): ReactElement {
  const gain = useAppData((data, now) =>
    getScoreGain(task.area, selectPenalty(data, now)),
  );
  const doneCount = task.steps.filter(step => step.done).length;
  const label = `${doneCount} of ${formatCount(task.steps.length, 'step')}`;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        {gain > 0 && (
          <AppText variant="secondaryStrong" color="success">
            +{formatCount(gain, 'point')}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={label}
        value={doneCount}
        maximum={task.steps.length}
      />
    </View>
  );
}
