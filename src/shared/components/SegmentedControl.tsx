import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import type {OptionProps} from './FilterPills';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-muted-soft">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="grow p-1">
            <View
              className={clsx(
                'min-h-10 items-center justify-center rounded-xl px-3',
                isSelected ? 'bg-surface' : 'bg-transparent',
              )}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'accent' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
