import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GuideStep} from '../../content/guideStep';
import {AppText} from './AppText';
import {ListCard} from './Card';
import {CheckMark} from './ChoiceRow';
import {StepLinks} from './ExternalLink';
import {SpringPressable} from './SpringPressable';

type ChecklistProps = {
  steps: readonly (GuideStep & {done: boolean})[];
  onToggle: (stepIndex: number) => void;
};

export function StepChecklist({steps, onToggle}: ChecklistProps): ReactElement {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={index} className="px-4 py-1">
          <SpringPressable
            role="checkbox"
            aria-checked={step.done}
            onPress={() => onToggle(index)}>
            <View className="flex-row gap-3 py-3">
              <CheckMark role="checkbox" tone="success" isChecked={step.done} />
              <AppText
                color={step.done ? 'muted' : 'text'}
                className="flex-1 pt-0.5">
                {step.text}
              </AppText>
            </View>
          </SpringPressable>
          {(step.link ?? step.phone) !== undefined && (
            <View className="-mt-3 pl-10">
              <StepLinks step={step} />
            </View>
          )}
        </View>
      ))}
    </ListCard>
  );
}

/** Steps to read, inside a padded card. */
export function NumberedSteps({
  steps,
}: {
  steps: readonly GuideStep[];
}): ReactElement {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <View key={index} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent-soft px-1">
            <AppText variant="label" color="accent">
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1">
            <AppText>{step.text}</AppText>
            <StepLinks step={step} />
          </View>
        </View>
      ))}
    </View>
  );
}
