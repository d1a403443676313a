import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuButton } from '../../../components/controls/Menu';
import { Glass } from '../../../components/glass/Glass';
import { Text } from '../../../components/Text';
import { size, space } from '../../../theme';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';

/** The add button, which gives way to the actions for a selection. */
export function PhotosBar({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const { selection, errand, files, setErrand, stopSelecting } = photos;
  const { items } = selection;
  const actions = usePhotoActions(photos);
  const isPlacing = errand?.kind === 'place';
  if (!selection.isActive) {
    return (
      files.length > 0 && (
        <IconButton
          variant="add"
          icon="add"
          label={t('photos.add')}
          onPress={() => setErrand({ kind: 'add' })}
        />
      )
    );
  }

  return (
    <Glass role="toolbar" aria-label={t('photos.selectionActions')} style={styles.bar}>
      <IconButton icon="close" label={t('common:cancel')} onPress={stopSelecting} />
      <Text variant="rowTitle" aria-live="polite" numberOfLines={1} style={styles.status}>
        {isPlacing ? t('photos.placing') : t('photos.selected', { count: items.length })}
      </Text>
      {items.length > 0 && !isPlacing && (
        <>
          <IconButton
            icon="move-outline"
            label={t('photos.place')}
            onPress={actions.place(items).onSelect}
          />
          <MenuButton
            icon="albums-outline"
            label={t('sections.moveTo')}
            items={actions.sectionsFor(items)}
          />
          <MenuButton label={t('common:more')} items={actions.menuFor(items)} />
        </>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.wide / 2,
    minHeight: size.addButton,
    paddingHorizontal: space.sm,
  },
  status: { flex: 1 },
});
