import type { GalleryDesign } from '@glassine/core/galleries/gallery';
import { LAYOUTS, THEMES, type Layout } from '@glassine/core/rules/galleryThemes';
import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';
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
  cover,
  onChange,
}: {
  gallery: Pick<GalleryDesign, 'theme' | 'layout' | 'focalPoint'>;
  cover: FileItem | undefined;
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
            {cover && (
              <Thumbnail file={cover} focalPoint={gallery.focalPoint} style={styles.print} />
            )}
            <Text
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={[faceOf(theme), styles.name, { color: theme.text }]}
            >
              {t(`themes.${theme.name}`)}
            </Text>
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
            <Stack row center gap="sm">
              <Icon
                name={LAYOUT_ICONS[layout]}
                color={layout === gallery.layout ? 'accent' : 'muted'}
              />
              <Text variant="control" maxFontSizeMultiplier={1.3}>
                {t(`layouts.${layout}`)}
              </Text>
            </Stack>
          </Option>
        ))}
      </Options>
    </>
  );
}

const styles = StyleSheet.create({
  options: { margin: -space.xs },
  print: { aspectRatio: 2, margin: space.sm, marginBottom: 0, borderRadius: space.sm },
  name: { paddingVertical: space.sm },
});
