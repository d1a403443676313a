import type { Gallery, GalleryDesign } from '@glassine/core/galleries/gallery';
import { LAYOUTS, THEMES, type Layout } from '@glassine/core/galleries/themes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, space } from '../../../theme';
import { Option } from './Option';
import { useTitleFace } from './useTitleFace';

const LAYOUT_ICONS: Record<Layout, IconName> = {
  cards: 'tablet-landscape-outline',
  grid: 'grid-outline',
  list: 'list-outline',
};

function Options({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Field label={label}>
      <Stack row wrap gap="xxs" role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </Stack>
    </Field>
  );
}

export function LookPickers({
  gallery,
  onChange,
}: {
  gallery: Gallery;
  onChange(change: Partial<GalleryDesign>): void;
}): ReactNode {
  const { t } = useTranslation('galleries');
  const faceOf = useTitleFace();
  return (
    <>
      <Options label={t('design.theme')}>
        {THEMES.map((theme, index) => (
          <Option
            key={theme.name}
            ground={theme.page}
            chosen={index === gallery.theme}
            onChoose={() => onChange({ theme: index })}
          >
            <Stack center gap="xs">
              <Text
                variant="body"
                maxFontSizeMultiplier={1.1}
                style={[faceOf(theme), { color: theme.text }]}
              >
                {t(`themes.${theme.name}`)}
              </Text>
              <View style={[styles.accent, { backgroundColor: theme.accent }]} />
            </Stack>
          </Option>
        ))}
      </Options>
      <Options label={t('design.layout')}>
        {LAYOUTS.map((layout) => (
          <Option
            key={layout}
            chosen={layout === gallery.layout}
            onChoose={() => onChange({ layout })}
          >
            <Icon
              name={LAYOUT_ICONS[layout]}
              color={layout === gallery.layout ? 'accent' : 'muted'}
            />
            <Text variant="control" maxFontSizeMultiplier={1.3}>
              {t(`layouts.${layout}`)}
            </Text>
          </Option>
        ))}
      </Options>
    </>
  );
}

const styles = StyleSheet.create({
  options: { margin: -space.xs },
  accent: { width: space.lg, height: space.xxs, borderRadius: radius.round },
});
