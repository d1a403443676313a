import { plainLine } from '@glassine/core/api/contracts/fields';
import { fillsItself, type Field } from '@glassine/core/signatures/formats/fields';
import { MAX_LABEL_LENGTH } from '@glassine/core/rules/signatureLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { IconButton } from '../../../components/controls/IconButton';
import { prompt } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { size, space } from '../../../theme';

interface Props {
  /** The selected one. */
  field: Field | undefined;
  onChange(field: Field): void;
  onRemove(id: string): void;
}

export function FieldSettings({ field, onChange, onRemove }: Props): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);

  async function relabel(labelled: Field): Promise<void> {
    const label = await prompt({
      title: t('fields.labelTitle'),
      label: t('fields.label'),
      initialValue: labelled.label,
      schema: plainLine(MAX_LABEL_LENGTH),
      confirmLabel: t('common:save'),
    });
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
      <IconButton
        icon="trash-outline"
        label={t('fields.remove')}
        onPress={() => onRemove(field.id)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: size.touch, paddingLeft: space.xs } });
