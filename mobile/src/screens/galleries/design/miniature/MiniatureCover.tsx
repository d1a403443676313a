import { LONG_TITLE, themeAt, type GalleryTheme } from '@glassine/core/rules/galleryThemes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { joinFacts } from '../../../../locales/format';
import { space } from '../../../../theme';
import { BrandMark, ON_PHOTO } from '../../../brand/BrandMark';
import { Thumbnail } from '../../../previews/Thumbnail';
import { CoverShade } from '../../CoverShade';
import { useTitleFace } from '../useTitleFace';
import { DEVICES, type PageProps } from './page';

const { gutter, cover: coverHeight } = DEVICES.laptop;

type Composition = Partial<Record<'frame' | 'picture' | 'words' | 'brand', ViewStyle>>;

const COMPOSITIONS: Record<GalleryTheme['cover'] | 'under', Composition> = {
  under: {},
  over: {
    picture: { height: coverHeight },
    words: { position: 'absolute', inset: 0, justifyContent: 'flex-end', paddingBottom: gutter },
    brand: { flex: 1 },
  },
  masthead: { words: { alignItems: 'flex-start' } },
  mounted: {
    picture: {
      height: coverHeight - gutter,
      margin: gutter,
      marginBottom: 0,
      padding: space.md,
      borderWidth: 2,
    },
  },
  beside: { frame: { flexDirection: 'row' }, picture: { width: '58%' }, words: { flex: 1 } },
  mirrored: {
    frame: { flexDirection: 'row-reverse', marginTop: gutter, marginRight: gutter },
    picture: { width: '56%' },
    words: { flex: 1 },
  },
};

export function MiniatureCover({ gallery, cover, files, brand, device }: PageProps): ReactNode {
  const { t } = useTranslation('galleries');
  const { title, focalPoint, dateline } = gallery;
  const theme = themeAt(gallery.theme);
  const face = useTitleFace()(theme);
  const measures = DEVICES[device];
  const isOver = Boolean(cover) && theme.cover === 'over';
  const parts = COMPOSITIONS[isOver || (cover && device === 'laptop') ? theme.cover : 'under'];
  const ground = isOver ? ON_PHOTO : theme;
  const fontSize = measures.title * (title.length > LONG_TITLE ? 0.6 : 1);
  const type = { fontSize, lineHeight: 1.15 * fontSize, color: ground.text };

  return (
    <View style={parts.frame}>
      {cover && (
        <View style={[{ height: measures.cover, borderColor: theme.accent }, parts.picture]}>
          <Thumbnail file={cover} rendition="preview" focalPoint={focalPoint} style={styles.fill} />
          {isOver && <CoverShade />}
        </View>
      )}
      <Stack center style={[styles.words, { paddingHorizontal: measures.gutter }, parts.words]}>
        {brand && (
          <View style={[styles.brand, parts.brand]}>
            <BrandMark brand={brand} ground={ground} />
          </View>
        )}
        <Text
          align={parts === COMPOSITIONS.masthead ? undefined : 'center'}
          numberOfLines={6}
          allowFontScaling={false}
          style={[face, type]}
        >
          {title}
        </Text>
        <Text
          variant="detail"
          allowFontScaling={false}
          style={[styles.facts, { color: isOver ? ground.text : theme.muted }]}
        >
          {joinFacts(dateline, t('photoCount', { count: files.length }))}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { paddingTop: space.xl },
  brand: { maxWidth: '100%' },
  facts: { textTransform: 'uppercase', letterSpacing: 3 },
});
