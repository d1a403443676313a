import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glass } from '../../../components/glass/Glass';
import { Icon } from '../../../components/Icon';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space, wash } from '../../../theme';
import { useDrops } from '../../uploads/DropZone';
import type { Photos } from './usePhotos';

/** Takes files dropped on the gallery or on a section. It covers nothing, so that one can be aimed at. */
export function GalleryDropZone({ photos, title }: { photos: Photos; title: string }): ReactNode {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { top } = useScreenLayout();
  const { isOver, mark } = useDrops((files, _emptyFolders, name) => photos.upload(files, name));
  if (!isOver) return null;
  return (
    <View style={[styles.outline, { top }]}>
      <Glass role="status" radius={radius.round} style={styles.label}>
        <Icon name="cloud-upload-outline" color="accent" />
        <Text variant="rowTitle" style={styles.words}>
          {t('drop.addTo', { name: mark || title })}
        </Text>
      </Glass>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    inset: space.xs,
    alignItems: 'center',
    padding: space.md,
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: wash(colors.accent),
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flexShrink: 1 },
}));
