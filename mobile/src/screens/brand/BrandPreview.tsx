import type { Brand } from '@glassine/core/brand/brand';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/content/Card';
import { useLibrary } from '../../state/library/useLibrary';
import { size, space, themes, useTheme } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';
import { BrandMark } from './BrandMark';

/** The brand on a cover and on a plain page, since a logo has to hold on both. */
export function BrandPreview({ brand: { name, logo } }: { brand: Brand }): ReactNode {
  const { t } = useTranslation('brand');
  const { scrim } = useTheme().colors;
  const photo = useLibrary()
    .recentPhotos()
    .find(({ previewBytes }) => previewBytes !== null);
  const brand = { name: name.trim() || (logo ? '' : t('placeholder')), logo };
  return (
    <Group accessible role="img" aria-label={t('preview')}>
      <View style={styles.cover}>
        {photo && <Thumbnail file={photo} rendition="preview" />}
        <LinearGradient colors={[scrim, 'transparent']} style={StyleSheet.absoluteFill} />
        <BrandMark fullSize brand={brand} color="onPhoto" />
      </View>
      <View style={styles.page}>
        <BrandMark fullSize brand={brand} color="text" />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  cover: { height: 4 * size.touch, padding: space.lg, backgroundColor: themes.light.colors.accent },
  page: { padding: space.lg },
});
