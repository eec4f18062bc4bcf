import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {PALETTES} from '../../core/palette';
import {toDay} from '../domain/dates';
import type {DayPickerProps} from '../services/device';
import {Card} from '../shared/components/Card';
import {IconTile} from '../shared/components/IconTile';
import {ListRow} from '../shared/components/ListRow';
import {formatDate} from '../shared/formatting/dates';

/** iOS embeds its picker in the row. Android opens a dialog from the row. */
export function DayPicker({
  label,
  day,
  minimumDay,
  colorScheme,
  onChange,
}: DayPickerProps): ReactElement {
  const pickerProps = {
    mode: 'date' as const,
    value: parseISO(day),
    minimumDate: parseISO(minimumDay),
    onValueChange: (_event: unknown, date: Date) => onChange(toDay(date)),
  };
  return (
    <Card>
      {Platform.OS === 'android' ? (
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          title={label}
          subtitle={formatDate(day)}
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
        />
      ) : (
        <ListRow
          title={label}
          trailing={
            <DateTimePicker
              {...pickerProps}
              accessibilityLabel={label}
              display="compact"
              themeVariant={colorScheme}
              accentColor={PALETTES[colorScheme].accent}
            />
          }
        />
      )}
    </Card>
  );
}
