import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { formatDate } from '../../../locales/format';
import { useTheme } from '../../../theme';
import type { DatePickerProps } from '../../types/views';

export function DatePicker({
  label,
  value,
  placeholder = label,
  minimum,
  onChange,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const picker = {
    value: value ?? new Date(),
    minimumDate: minimum,
    onValueChange: (_event: unknown, day: Date) => onChange(day),
  };

  // Android's picker is a dialog, with no control of its own to open it. iOS's must show some day.
  const isDialog = Platform.OS === 'android';
  if (isDialog || !value) {
    const shown = value ? formatDate(value) : placeholder;
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}, ${shown}`}
        onPress={() => (isDialog ? DateTimePickerAndroid.open(picker) : onChange(picker.value))}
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
