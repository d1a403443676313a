import { isoDay } from '@glassine/core/days';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { radius, size, space, typography, useTheme } from '../../../theme';
import type { DatePickerProps } from '../../types/views';

/** A year typed as "27" is the year 27 to the field, and 1927 to a `Date`. */
const FIRST_DAY = '1000-01-01';

export function DatePicker({
  label,
  value,
  minimum,
  onChange,
  onNoDay,
}: DatePickerProps): ReactNode {
  const { colors } = useTheme();
  // Typing a date passes through invalid ones, which stay in the field until it is left.
  const [typed, setTyped] = useState<string>();

  function read({ value: text, validity }: HTMLInputElement): void {
    setTyped(text);
    if (validity.valid) onChange(dayjs(text).toDate());
    else onNoDay?.(text === '' && !validity.badInput);
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      value={typed ?? (value ? isoDay(value) : '')}
      min={minimum ? isoDay(minimum) : FIRST_DAY}
      max="9999-12-31"
      // Going from blank to a day that does not exist is no change to the field.
      onBlur={({ target }) =>
        onNoDay && !target.validity.valid ? read(target) : setTyped(undefined)
      }
      onChange={({ target }) => read(target)}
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
