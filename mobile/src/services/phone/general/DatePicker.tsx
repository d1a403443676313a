import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../types/views';

export function DatePicker({ label, value, minimum, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      aria-label={label}
      value={value}
      minimumDate={minimum}
      onValueChange={(_event, day) => onChange(day)}
    />
  );
}
