import { isoDay } from '@glassine/core/days';
import { may } from '@glassine/core/rules/linkRights';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { CheckboxFace } from '../../components/controls/Checkbox';
import { DatePicker } from '../../components/controls/DatePicker';
import { Field } from '../../components/form/Field';
import { SettingRow } from '../../components/rows/SettingRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Stack } from '../../components/Stack';
import { formatDate, joinFacts } from '../../locales/format';
import { useLinks } from '../../state/sharing/useLinks';
import { linkLabel } from '../sharing/describeRights';

const SUGGESTED_DAYS = 14;

interface Input<Value> {
  value: Value | null;
  onChange(value: Value | null): void;
}

export function DueField({ value, onChange }: Input<string>): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'lists' });
  const [today] = useState(() => new Date());
  return (
    <Stack gap="sm">
      <Group>
        <SwitchRow
          icon="calendar-outline"
          label={t('hasDate')}
          hint={value ? t('dueHint') : undefined}
          value={value !== null}
          onChange={(on) => onChange(on ? isoDay(dayjs(today).add(SUGGESTED_DAYS, 'day')) : null)}
        />
      </Group>
      {value && (
        <DatePicker
          label={t('dueOn')}
          value={dayjs(value).toDate()}
          minimum={today}
          onChange={(date) => onChange(isoDay(date))}
        />
      )}
    </Stack>
  );
}

interface LinksProps extends Input<string[]> {
  galleryId: string;
  isTogether: boolean;
  error: string | undefined;
}

export function LinksField({
  galleryId,
  isTogether,
  error,
  value,
  onChange,
}: LinksProps): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'lists' });
  const links = (useLinks().data ?? []).filter(
    ({ id, firstTargetId, revokedAt, rights }) =>
      value?.includes(id) ||
      (firstTargetId === galleryId && revokedAt === null && may(rights, 'selections')),
  );
  if (links.length === 0 && !value) return null;

  return (
    <Field
      label={t('filledBy')}
      hint={isTogether ? t(value ? 'oneForAll' : 'onePerLink') : undefined}
      error={error}
    >
      <Group>
        <SwitchRow
          icon="link-outline"
          label={t('everyLink')}
          value={!value}
          onChange={(all) => onChange(all ? null : [])}
        />
        {value &&
          links.map((link) => (
            <SettingRow
              key={link.id}
              role="checkbox"
              aria-label={linkLabel(link)}
              aria-checked={value.includes(link.id)}
              label={linkLabel(link)}
              hint={joinFacts(link.recipients[0], formatDate(link.createdAt))}
              trailing={<CheckboxFace value={value.includes(link.id)} />}
              onPress={() =>
                onChange(
                  value.includes(link.id)
                    ? value.filter((id) => id !== link.id)
                    : [...value, link.id],
                )
              }
            />
          ))}
      </Group>
    </Field>
  );
}
