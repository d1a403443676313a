import { asPartOfFolder } from '@glassine/core/catalogue/markFilter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNewGallery } from '../../../state/galleries/useNewGallery';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { space } from '../../../theme';
import { MarkFilters } from '../../catalogue/MarkFilters';
import type { ShownFolder } from '../shownFolder';

export function FolderFilters({ folder }: { folder: ShownFolder }): ReactNode {
  const { t } = useTranslation(['catalogue', 'library']);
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
      {found.length > 0 && (
        <Stack row style={styles.found}>
          <Text color="muted" aria-live="polite">
            {t('marks.found', { count: found.length })}
          </Text>
          {folder.canAdd && (
            <Button
              small
              variant="secondary"
              icon="images-outline"
              label={t('library:actions.newGallery')}
              onPress={makeGallery}
            />
          )}
        </Stack>
      )}
    </MarkFilters>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, paddingBottom: space.md },
  found: { flexGrow: 1, justifyContent: 'flex-end' },
});
