import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from './AppText';
import {SpringPressable} from './SpringPressable';

export type OptionProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0">
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row gap-2 px-4">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <SpringPressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="py-1.5">
              <View
                className={clsx(
                  'min-h-9 min-w-12 items-center justify-center rounded-full border px-3.5',
                  isSelected
                    ? 'border-accent bg-accent-soft'
                    : 'border-border bg-surface',
                )}>
                <AppText
                  variant="secondaryStrong"
                  color={isSelected ? 'accent' : 'muted'}>
                  {option.label}
                </AppText>
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
