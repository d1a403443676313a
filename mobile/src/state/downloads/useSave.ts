import { notFound, offline } from '@glassine/core/api/errors';
import { fileDownload, type Download } from '@glassine/core/downloads/download';
import { archivesOf, requireOriginals } from '@glassine/core/downloads/libraryFiles';
import { isFile, type Item } from '@glassine/core/library/item';
import { isPictured, kindOf } from '@glassine/core/previews/kinds';
import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import type { Destination } from '../../services/types/downloads';
import type { MenuItem } from '../../services/types/views';
import { useServices } from '../../services/useServices';
import { KeepingContext, useOpenOriginal } from '../kept/useKept';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { useSaveDownload } from './useSaveDownload';

const ICONS: Record<Destination, IconName> = {
  browser: 'download-outline',
  photos: 'images-outline',
  files: 'folder-outline',
};

const suitsPhotos = (item: Item): boolean => isFile(item) && isPictured(kindOf(item));

/** Gives the menu rows that save these items. Folders and selections go as a ZIP, except to Photos. */
export function useSave(): (items: readonly Item[]) => MenuItem[] {
  const { t } = useTranslation('downloads');
  const { downloads, network } = useServices();
  const hub = useWorkspaceHub();
  const saveDownload = useSaveDownload();
  const openOriginal = useOpenOriginal();
  const kept = use(KeepingContext)?.shoots;

  return useCallback(
    (items) => {
      async function plan(destination: Destination): Promise<Download[]> {
        const [first] = items;
        if (!first) return [];
        const open = hub.open(first.workspaceId);
        if (!open) throw notFound('workspace');
        const isKept = (item: Item): boolean =>
          isFile(item)
            ? Boolean(kept?.hasOriginal(item))
            : open.library.children(item.id).every(isKept);
        if (!network.current().online && !items.every(isKept)) throw offline();
        requireOriginals(open.library, items);
        return items.every(isFile) && (items.length === 1 || destination === 'photos')
          ? items.map((file) => fileDownload(file, openOriginal(file)))
          : archivesOf(open, items, downloads.maxArchiveBytes(), openOriginal);
      }

      return downloads.destinations
        .filter((destination) => destination !== 'photos' || items.every(suitsPhotos))
        .map((destination) => ({
          label: t(`to.${destination}`),
          icon: ICONS[destination],
          onSelect: () => saveDownload(plan(destination), destination),
        }));
    },
    [t, downloads, network, hub, saveDownload, openOriginal, kept],
  );
}
