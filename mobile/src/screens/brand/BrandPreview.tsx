import type { Brand } from '@glassine/core/brand/brand';
import { contactLines, NO_CONTACT } from '@glassine/core/brand/contact';
import { THEMES } from '@glassine/core/rules/galleryThemes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/content/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLibrary } from '../../state/library/useLibrary';
import { size, space, themes } from '../../theme';
import { CoverShade } from '../galleries/CoverShade';
import { useTitleFace } from '../galleries/design/useTitleFace';
import { Thumbnail } from '../previews/Thumbnail';
import { BrandMark, ON_PHOTO } from './BrandMark';

const { accent, card, text } = themes.light.colors;

/** The brand on a cover and on a plain page, since a logo has to hold on both. */
export function BrandPreview({
  brand: { name, logo, contact = NO_CONTACT },
}: {
  brand: Brand;
}): ReactNode {
  const { t } = useTranslation('brand');
  const face = useTitleFace()(THEMES[0]);
  const photos = useLibrary()
    .recentPhotos()
    .filter(({ pictures }) => pictures.preview);
  const photo = photos.find(({ record: { width = 0, height = 0 } }) => width > height) ?? photos[0];
  const brand = { name: name.trim() || (logo ? '' : t('placeholder')), logo };
  const lines = contactLines(contact);
  return (
    <Group accessible role="img" aria-label={t('preview')}>
      <View style={styles.cover}>
        {photo && <Thumbnail file={photo} rendition="preview" />}
        <CoverShade />
        <BrandMark brand={brand} ground={ON_PHOTO} />
        <Text variant="title" color="onPhoto" align="center" allowFontScaling={false} style={face}>
          {t('sampleTitle')}
        </Text>
      </View>
      <View style={styles.page}>
        <BrandMark brand={brand} ground={{ text, dark: false }} />
        {lines.length > 0 && (
          <Stack row wrap center style={styles.contact}>
            {lines.map(({ kind, label }) => (
              <Text key={kind} variant="detail" numberOfLines={1} style={styles.line}>
                {label}
              </Text>
            ))}
          </Stack>
        )}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 5 * size.touch,
    justifyContent: 'space-between',
    padding: space.lg,
    paddingBottom: space.xl,
    backgroundColor: accent,
  },
  page: { padding: space.lg, backgroundColor: card },
  contact: { marginTop: space.sm, rowGap: 0 },
  line: { flexShrink: 1, color: accent },
});
