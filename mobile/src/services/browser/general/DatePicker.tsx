import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { radius, size, space, typography, useTheme } from '../../../theme';
import type { DatePickerProps } from '../../types/views';

const toField = (day: Date): string => dayjs(day).format('YYYY-MM-DD');

export function DatePicker({ label, value, minimum, onChange }: DatePickerProps): ReactNode {
  const { colors } = useTheme();
  // Typing a date passes through invalid ones, which stay in the field until it is left.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="date"
      required
      aria-label={label}
      value={typed ?? toField(value)}
      min={minimum && toField(minimum)}
      max="9999-12-31"
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) onChange(dayjs(target.value).toDate());
      }}
      style={{
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        height: size.touch,
        paddingInline: space.md,
        color: colors.text,
        background: colors.card,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.button,
      }}
    />
  );
}
