import { plainLine } from '@glassine/core/api/contracts/fields';
import { fillsItself, type Field } from '@glassine/core/signatures/formats/fields';
import { MAX_LABEL_LENGTH, PREFILL_SEAT } from '@glassine/core/rules/signatureLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuButton } from '../../../components/controls/Menu';
import { prompt } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { i18n } from '../../../locales/i18n';
import { size, space } from '../../../theme';

interface Props {
  /** The selected one. */
  field: Field | undefined;
  seats: { value: number; label: string }[];
  onChange(field: Field): void;
  onRemove(id: string): void;
}

export const askForLabel = ({
  seat,
  label,
}: Pick<Field, 'seat' | 'label'>): Promise<string | null> =>
  prompt({
    title: i18n.t('signatures:fields.labelTitle'),
    message: seat === PREFILL_SEAT ? i18n.t('signatures:prefill.labelHint') : undefined,
    label: i18n.t('signatures:fields.label'),
    initialValue: label,
    schema: plainLine(MAX_LABEL_LENGTH),
    confirmLabel: i18n.t('save'),
  });

export function FieldSettings({ field, seats, onChange, onRemove }: Props): ReactNode {
  const { t } = useTranslation('signatures');

  async function relabel(labelled: Field): Promise<void> {
    const label = await askForLabel(labelled);
    if (label !== null) onChange({ ...labelled, label });
  }

  if (!field) {
    return (
      <Stack center style={styles.bar}>
        <Text variant="detail" color="faint" align="center">
          {t('fields.help')}
        </Text>
      </Stack>
    );
  }
  const owners = seats
    .filter(({ value }) => value !== PREFILL_SEAT || field.kind === 'text')
    .map(({ value: seat, label }) => ({
      label,
      checked: seat === field.seat,
      onSelect: () => onChange({ ...field, seat }),
    }));
  return (
    <Stack row gap="sm" style={styles.bar}>
      <Stack grow>
        {fillsItself(field.kind) ? (
          <Text color="muted">{t('fields.automatic')}</Text>
        ) : (
          <Checkbox
            label={t('fields.required')}
            value={field.required}
            onChange={(required) => onChange({ ...field, required })}
          />
        )}
      </Stack>
      {(field.kind === 'text' || field.kind === 'checkbox') && (
        <Button
          small
          variant="secondary"
          label={t('fields.label')}
          onPress={() => void relabel(field)}
        />
      )}
      {owners.length > 1 && (
        <MenuButton icon="person-outline" label={t('fields.giveTo')} items={owners} />
      )}
      <IconButton
        icon="trash-outline"
        label={t('fields.remove')}
        onPress={() => onRemove(field.id)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: size.touch, paddingLeft: space.xs } });
