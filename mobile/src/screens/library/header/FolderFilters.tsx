import { asPartOfFolder } from '@glassine/core/catalogue/markFilter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { useNewGallery } from '../../../state/galleries/useNewGallery';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { space } from '../../../theme';
import { MarkFilters } from '../../catalogue/MarkFilters';
import type { ShownFolder } from '../shownFolder';

export function FolderFilters({ folder }: { folder: ShownFolder }): ReactNode {
  const { t } = useTranslation('library');
  const open = useOpenWorkspace();
  const newGallery = useNewGallery();
  const { found = [] } = folder.marks;

  function makeGallery(): void {
    const { items, skippedIds } = asPartOfFolder(open.library, folder.id, found);
    newGallery(items, undefined, skippedIds);
  }

  return (
    <MarkFilters
      marks={folder.marks}
      style={[styles.bar, { paddingHorizontal: useScreenLayout().side }]}
    >
      {found.length > 0 && folder.canAdd && (
        <Button
          small
          variant="secondary"
          icon="images-outline"
          label={t('actions.newGallery')}
          onPress={makeGallery}
        />
      )}
    </MarkFilters>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, paddingBottom: space.md },
});
