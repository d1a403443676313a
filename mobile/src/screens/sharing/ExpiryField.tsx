import { endOfDay, YEAR_DAYS } from '@glassine/core/sharing/expiry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/controls/Chips';
import { DatePicker } from '../../components/controls/DatePicker';
import { Field } from '../../components/form/Field';
import { formatDate } from '../../locales/format';

const SHORT_DAYS = [7, 30];
const SUGGESTED_DAYS = 14;

type Choice = number | 'never' | 'date';

interface Props {
  label: string;
  value: number | null;
  withoutYear?: boolean;
  onChange(expiresAt: number | null): void;
}

export function ExpiryField({ label, value, withoutYear, onChange }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'expiry' });
  const [now] = useState(Date.now);
  const presetDays = withoutYear ? SHORT_DAYS : [...SHORT_DAYS, YEAR_DAYS];
  const [choice, setChoice] = useState<Choice>(() =>
    value === null ? 'never' : (presetDays.find((days) => endOfDay(now, days) === value) ?? 'date'),
  );
  const options: { value: Choice; label: string }[] = [
    ...presetDays.map((count) => ({
      value: count,
      label: count === YEAR_DAYS ? t('year') : t('days', { count }),
    })),
    { value: 'never', label: t('never') },
    { value: 'date', label: t('pick') },
  ];
  const pickedDate = choice === 'date' && value !== null ? new Date(value) : undefined;

  function choose(next: Choice): void {
    setChoice(next);
    if (next === 'date') onChange(value ?? endOfDay(now, SUGGESTED_DAYS));
    else onChange(next === 'never' ? null : endOfDay(now, next));
  }

  return (
    <Field label={label} hint={pickedDate && t('hint', { date: formatDate(pickedDate) })}>
      <Chips label={label} options={options} value={choice} onChange={choose} />
      {pickedDate && (
        <DatePicker
          label={t('date')}
          value={pickedDate}
          minimum={new Date(now)}
          onChange={(day) => onChange(endOfDay(day.getTime()))}
        />
      )}
    </Field>
  );
}
