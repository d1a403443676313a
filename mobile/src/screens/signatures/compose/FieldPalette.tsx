import {
  FIELD_KINDS,
  PREFILL_FORMATS,
  type FieldKind,
  type PrefillFormat,
} from '@glassine/core/signatures/formats/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { size, space } from '../../../theme';

const ICONS: Record<FieldKind | PrefillFormat, IconName> = {
  signature: 'create-outline',
  initials: 'pencil-outline',
  name: 'person-outline',
  date: 'calendar-outline',
  text: 'text-outline',
  checkbox: 'checkbox-outline',
  amount: 'cash-outline',
};

interface Props {
  disabled: boolean;
  /** Offers what the sender can fill in, rather than a signer. */
  isPrefill: boolean;
  onAdd(kind: FieldKind, format?: PrefillFormat): void;
}

export function FieldPalette({ disabled, isPrefill, onAdd }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const choices = isPrefill
    ? PREFILL_FORMATS.map((format) => ({
        icon: ICONS[format],
        name: t(`prefill.formats.${format}`),
        add: () => onAdd('text', format),
      }))
    : FIELD_KINDS.map((kind) => ({
        icon: ICONS[kind],
        name: t(`kinds.${kind}`),
        add: () => onAdd(kind),
      }));
  return (
    <Group style={styles.palette}>
      {choices.map(({ icon, name, add }) => (
        <Touchable
          key={name}
          aria-label={t('fields.add', { kind: name })}
          feedback="tint"
          haptic="light"
          disabled={disabled}
          onPress={add}
          style={styles.kind}
        >
          <Icon name={icon} color="accent" />
          <Text variant="tab" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  kind: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    outlineOffset: -space.xs,
  },
});
