import type { Brand } from '@glassine/core/brand/brand';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { themeAt } from '@glassine/core/galleries/themes';
import type { FileItem } from '@glassine/core/library/item';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space, useIsWide, useTheme } from '../../../theme';
import { BrandMark } from '../../brand/BrandMark';
import { Thumbnail } from '../../previews/Thumbnail';
import { MiniaturePhotos } from './MiniaturePhotos';
import { useTitleFace } from './useTitleFace';

interface Props {
  gallery: Gallery;
  cover: FileItem | undefined;
  files: readonly FileItem[];
  brand: Brand | undefined;
}

/** The top of the client's page, redrawn at each choice. */
export function Miniature({ gallery, cover, files, brand }: Props): ReactNode {
  const { t } = useTranslation('galleries');
  const styles = useStyles();
  const { scrim } = useTheme().colors;
  const theme = themeAt(gallery.theme);
  const face = useTitleFace()(theme);
  const label = t('design.miniature', {
    theme: t(`themes.${theme.name}`),
    layout: t(`layouts.${gallery.layout}`),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.page, useIsWide() && styles.tall, { backgroundColor: theme.page }]}
    >
      <View aria-hidden style={styles.content}>
        <View style={[styles.cover, { backgroundColor: theme.muted }]}>
          {cover && <Thumbnail file={cover} rendition="preview" focalPoint={gallery.focalPoint} />}
          <LinearGradient
            colors={[scrim, 'transparent', scrim]}
            locations={[0, 0.35, 1]}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.brand}>{brand && <BrandMark brand={brand} color="onPhoto" />}</View>
          <Text
            variant="title"
            color="onPhoto"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={face}
          >
            {gallery.title}
          </Text>
          <Text variant="tab" color="onPhoto" allowFontScaling={false} style={styles.count}>
            {t('photoCount', { count: files.length })}
          </Text>
        </View>
        {gallery.note ? (
          <Text
            variant="detail"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={[styles.note, { color: theme.muted }]}
          >
            {gallery.note}
          </Text>
        ) : null}
        <View style={styles.photos}>
          <MiniaturePhotos layout={gallery.layout} theme={theme} files={files} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    aspectRatio: 1.04,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tall: { aspectRatio: 0.78 },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  cover: {
    aspectRatio: 2.1,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.md,
    paddingTop: space.sm,
  },
  brand: { flex: 1, maxWidth: '100%' },
  count: { textTransform: 'uppercase', letterSpacing: space.xxs, fontWeight: 'normal' },
  note: { paddingHorizontal: space.xl, marginTop: space.md },
  photos: { padding: space.lg },
}));
