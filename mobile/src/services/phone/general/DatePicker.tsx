import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { formatDate } from '../../../locales/format';
import { useTheme } from '../../../theme';
import type { DatePickerProps } from '../../types/views';

export function DatePicker({ label, value, minimum, onChange }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const picker = {
    value,
    minimumDate: minimum,
    onValueChange: (_event: unknown, day: Date) => onChange(day),
  };

  // Android's picker is a dialog, with no control of its own to open it.
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={formatDate(value)}
        aria-label={`${label}, ${formatDate(value)}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="inline"
      accentColor={colors.accent}
      themeVariant={scheme}
    />
  );
}
