import type {ReactElement} from 'react';
import type {DayPickerProps} from '../../src/services/device';
import {TextField} from '../../src/shared/components/TextField';

/** Stands in for the native date picker. It reports any text, so the caller's validation can be tried. */
export function TextDayPicker({
  label,
  day,
  onChange,
}: DayPickerProps): ReactElement {
  return (
    <TextField
      label={label}
      hint="YYYY-MM-DD"
      value={day}
      onChangeText={onChange}
    />
  );
}
