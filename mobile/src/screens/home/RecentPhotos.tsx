import { clamp } from '@glassine/core/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/content/Section';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { Touchable } from '../../components/Touchable';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useLibrary } from '../../state/library/useLibrary';
import { useViewer } from '../../state/viewer/useViewer';
import { radius, space, useIsWide } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

const ROWS = 3;

export function RecentPhotos(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const isWide = useIsWide();
  const { side, width } = useScreenLayout();
  const openTab = useOpenTab();
  const viewer = useViewer();
  const columns = clamp(Math.floor(width / 170), 4, 8);
  const files = useLibrary()
    .recentPhotos()
    .slice(0, columns * ROWS);
  if (files.length === 0) return null;

  // On a phone the photos run to the screen's edges.
  const inset = isWide ? space.xs : 1;
  const marginHorizontal = -inset - (isWide ? 0 : side);
  return (
    <Section
      title={t('recent')}
      action={{
        label: t('common:seeAll'),
        'aria-label': t('allPhotos'),
        onPress: () => openTab('Library'),
      }}
    >
      <View style={[styles.grid, { marginHorizontal }]}>
        {files.map((file) => (
          <Touchable
            key={file.id}
            aria-label={file.name}
            onPress={() => viewer.open({ files, fileId: file.id })}
            style={{ width: `${99.999 / columns}%`, aspectRatio: 1, padding: inset }}
          >
            <Thumbnail file={file} opensViewer style={[styles.photo, isWide && styles.rounded]} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  photo: { flex: 1 },
  rounded: { borderRadius: radius.thumbnail },
});
