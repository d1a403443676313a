import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonFace } from '../../../components/controls/Button';
import { IconButton, IconFace } from '../../../components/controls/IconButton';
import { Menu, MenuButton } from '../../../components/controls/Menu';
import { Glass } from '../../../components/glass/Glass';
import { Text } from '../../../components/Text';
import { size, space, useIsWide } from '../../../theme';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';

/** The add button, which gives way to the actions for a selection. */
export function PhotosBar({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const { gallery, selection, openStep, files, setOpenStep, stopSelecting } = photos;
  const { items } = selection;
  const actions = usePhotoActions(photos);
  const isWide = useIsWide();
  const isPlacing = openStep?.kind === 'place';
  if (!selection.isActive) {
    return (
      files.length > 0 && (
        <IconButton
          // Publish, or a wide window's Share, is the main action where there is one.
          variant={isWide || gallery.publishedAt === null ? 'glass' : 'add'}
          icon="add"
          label={t('photos.add')}
          onPress={() => setOpenStep({ kind: 'add' })}
        />
      )
    );
  }

  const { onSelect, ...face } = actions.place(items);
  const place = { ...face, onPress: onSelect };
  const section = { icon: 'list-outline', label: t('sections.moveTo') } as const;
  return (
    <Glass role="toolbar" aria-label={t('photos.selectionActions')} style={styles.bar}>
      <IconButton icon="close" label={t('common:cancel')} onPress={stopSelecting} />
      <Text variant="rowTitle" aria-live="polite" numberOfLines={1} style={styles.status}>
        {isPlacing ? t('photos.placing') : t('photos.selected', { count: items.length })}
      </Text>
      {items.length > 0 && !isPlacing && (
        <>
          {isWide ? <Button small variant="plain" {...place} /> : <IconButton {...place} />}
          <Menu label={section.label} items={actions.sectionsFor(items)}>
            {isWide ? (
              <ButtonFace small variant="plain" {...section} />
            ) : (
              <IconFace icon={section.icon} />
            )}
          </Menu>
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
    maxWidth: size.column - size.sidebar,
    minHeight: size.addButton,
    paddingHorizontal: space.sm,
  },
  status: { flex: 1 },
});
