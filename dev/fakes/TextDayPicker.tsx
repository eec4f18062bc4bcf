import type {ReactElement} from 'react';
import type {DayPickerProps} from '../../src/services/device';
import {TextField} from '../../src/shared/components/TextField';

/** Stands in for the native date picker. It reports only complete days, past ones included. */
export function TextDayPicker({
  label,
  day,
  onChange,
}: DayPickerProps): ReactElement {
  return (
    <TextField
      label={label}
      defaultValue={day}
      onChangeText={text => {
        if (/^\d{4}-\d{2}-\d{2}$/.test(text)) {
          onChange(text);
        }
      }}
    />
  );
}
