import { FIELD_KINDS, type FieldKind } from '@glassine/core/signatures/formats/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { size, space } from '../../../theme';

const ICONS: Record<FieldKind, IconName> = {
  signature: 'create-outline',
  initials: 'pencil-outline',
  name: 'person-outline',
  date: 'calendar-outline',
  text: 'text-outline',
  checkbox: 'checkbox-outline',
};

export function FieldPalette({
  disabled,
  onAdd,
}: {
  disabled: boolean;
  onAdd(kind: FieldKind): void;
}): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <Group style={styles.palette}>
      {FIELD_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t('fields.add', { kind: t(`kinds.${kind}`) })}
          feedback="tint"
          haptic="light"
          disabled={disabled}
          onPress={() => onAdd(kind)}
          style={styles.kind}
        >
          <Icon name={ICONS[kind]} color="accent" />
          <Text variant="tab" maxFontSizeMultiplier={1.3}>
            {t(`kinds.${kind}`)}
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
