import { duplicateGallery } from '@glassine/core/galleries/duplicateGallery';
import { createGallery } from '@glassine/core/galleries/editGallery';
import { galleryTitle, type Gallery } from '@glassine/core/galleries/gallery';
import { isFolder, type Item } from '@glassine/core/library/item';
import { loadPresets } from '@glassine/core/presets/presets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { prompt } from '../../components/sheet/ask';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAttempt } from '../useAttempt';
import { useRefreshRows } from '../workspaces/useRows';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

/** Gives the function that asks for a title, makes a draft of these items and opens it. */
export function useNewGallery(
  onMade?: (id: string) => Promise<void>,
): (items: readonly Item[], title?: string, skippedIds?: string[]) => void {
  const { t } = useTranslation('galleries');
  const hub = useWorkspaceHub();
  const attempt = useAttempt();
  const navigation = useAppNavigation();
  const refresh = useRefreshRows();

  return useCallback(
    (items, suggested, skippedIds) => {
      const [first, second] = items;
      const open = first && hub.open(first.workspaceId);
      if (!first || !open) return;
      const folder = isFolder(first) && !second ? first : open.library.path(first.parentId).at(-1);
      attempt(() =>
        prompt({
          title: t('create.action'),
          label: t('design.title'),
          initialValue: suggested ?? folder?.name,
          schema: galleryTitle,
          confirmLabel: t('create.confirm'),
          async onSubmit(title, seed) {
            const design = { ...(await loadPresets(open)).gallery, title };
            const { id } = await createGallery(open, design, items, { seed, skippedIds });
            await Promise.all([refresh(), onMade?.(id)]);
            navigation.dispatch(StackActions.push('Gallery', { id }));
          },
        }),
      );
    },
    [attempt, hub, navigation, onMade, refresh, t],
  );
}

/** Gives the function that asks for a title, makes a draft like this gallery and opens it. */
export function useDuplicateGallery(open: OpenWorkspace, gallery: Gallery): () => void {
  const { t } = useTranslation('galleries');
  const attempt = useAttempt();
  const navigation = useAppNavigation();
  const refresh = useRefreshRows();
  return () =>
    attempt(() =>
      prompt({
        title: t('actions.duplicate'),
        message: t('actions.duplicateMessage'),
        label: t('design.title'),
        initialValue: t('actions.copyTitle', { title: gallery.title }),
        schema: galleryTitle,
        confirmLabel: t('actions.duplicateConfirm'),
        async onSubmit(title, seed) {
          const { id } = await duplicateGallery(open, gallery.id, title, seed);
          await refresh();
          navigation.dispatch(StackActions.push('Gallery', { id }));
        },
      }),
    );
}
