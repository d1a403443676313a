import { withText } from '@glassine/core/activity/comments';
import { picksCsv } from '@glassine/core/activity/exports';
import { pickedFiles, tabulatePicks } from '@glassine/core/activity/pickedPhotos';
import { isLocked } from '@glassine/core/activity/selectionRules';
import { reopenSelection, type ClientPicks } from '@glassine/core/api/contracts/activity';
import type { Choice } from '@glassine/core/api/contracts/choosing';
import { textToBytes } from '@glassine/core/bytes';
import { bytesDownload } from '@glassine/core/downloads/download';
import { MAX_TITLE_LENGTH, type Gallery } from '@glassine/core/galleries/gallery';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import type { MenuItem } from '../../services/types/views';
import { useAccount } from '../../state/accounts/useAccount';
import { loadPicks } from '../../state/activity/picks';
import { useAnswer } from '../../state/activity/useAnswer';
import { clientName, useClients } from '../../state/activity/useClients';
import { useSave } from '../../state/downloads/useSave';
import { useSaveDownload } from '../../state/downloads/useSaveDownload';
import { useNewGallery } from '../../state/galleries/useNewGallery';
import { useLibrary } from '../../state/library/useLibrary';
import { useCopyToWorkspace } from '../../state/team/useCopyToWorkspace';
import { useCatalogueExports, type NamedPicks } from '../catalogue/useCatalogueExports';
import { useMayAnswer } from './useMayAnswer';

export interface ShownPicks {
  gallery: Gallery;
  visitorId: string;
  /** The others who chose it with them. */
  partnerIds: string[];
  name: string;
  listName: string | undefined;
  picks: ClientPicks;
  /** Left out while the favourites are on show. */
  choice: Choice | undefined;
  /** The selection or the favourites, whichever is on show. */
  fileIds: readonly string[];
  onCopyFiles(picks: NamedPicks): void;
  /** They were exported, saved or copied somewhere. */
  onWorkedFrom(): void;
}

const exportName = ({ gallery, listName, name }: ShownPicks): string =>
  [gallery.title, listName, name].filter(Boolean).join(' - ');

export const photosOf = ({ selections, picked }: Choice): string[] =>
  selections[0]?.photoIds ?? picked.map(({ photoId }) => photoId);

function useExportCsv(shown: ShownPicks): () => Promise<void> {
  const { gallery, visitorId, partnerIds, name, picks, choice } = shown;
  const { t } = useTranslation('activity');
  const { api, primitives } = useAccount();
  const clients = useClients(gallery.id);
  const library = useLibrary(gallery.workspaceId);
  const save = useSaveDownload();

  return async () => {
    if (!library.isComplete) return toast.info(t('picks.notReady'));
    const partners = await Promise.all(
      partnerIds.map(async (id) => ({ ...(await loadPicks(api, gallery.id, id)), id })),
    );
    const everyone = [{ ...picks, id: visitorId }, ...partners];
    const opened = await Promise.all(
      everyone.flatMap(({ id, comments }) =>
        comments.map((row) => withText(primitives, gallery.key, { ...row, clientId: id })),
      ),
    );
    const comments = opened.map(({ photoId, clientId, repliedBy, text }) => ({
      photoId,
      author: repliedBy === null ? clientName(clients, clientId) : repliedBy || t('studio'),
      text: text ?? t('comments.unreadable'),
    }));
    const hearts = everyone.flatMap((one) => one.hearts);
    const csv = picksCsv(
      name,
      tabulatePicks(library, { ...picks, hearts }, comments, choice && photosOf(choice)),
    );
    save(
      bytesDownload({ name: `${exportName(shown)}.csv`, mimeType: 'text/csv' }, textToBytes(csv)),
    );
  };
}

function useReopen({ gallery, name }: ShownPicks): (selectionId: string) => Promise<void> {
  const { t } = useTranslation('activity');
  const answer = useAnswer();
  return async (selectionId) => {
    const isSure = await confirm({
      title: t('picks.reopenTitle'),
      message: t('picks.reopenMessage', { name }),
      confirmLabel: t('picks.reopenConfirm'),
    });
    if (isSure)
      await answer((api) => api.call(reopenSelection, { params: { id: gallery.id, selectionId } }));
  };
}

export function usePicksMenu(shown: ShownPicks): MenuItem[] {
  const { t } = useTranslation('activity');
  const { gallery, name, choice, fileIds } = shown;
  const exportCsv = useExportCsv(shown);
  const catalogueExports = useCatalogueExports(
    { workspaceId: gallery.workspaceId, title: exportName(shown), fileIds },
    shown.onCopyFiles,
  );
  const reopen = useReopen(shown);
  const save = useSave();
  const newGallery = useNewGallery();
  const copyToWorkspace = useCopyToWorkspace();
  const mayAnswer = useMayAnswer(gallery.workspaceId);
  const library = useLibrary(gallery.workspaceId);
  // Until the whole index is here, an entry would act on only some of the picks.
  const files = library.isComplete ? pickedFiles(library, fileIds) : [];
  const latest = choice?.isSuperseded ? undefined : choice?.selections[0];
  const title = t('picks.newTitle', { title: gallery.title, name }).slice(0, MAX_TITLE_LENGTH);

  const uses: MenuItem[] = [
    ...catalogueExports,
    {
      label: t('picks.csv'),
      icon: 'grid-outline',
      onSelect: () => void exportCsv().catch(toast.error),
    },
    ...(files.length > 0 ? save(files) : []),
  ];
  if (mayAnswer && files.length > 0) {
    uses.push(
      {
        label: t('picks.newGallery'),
        icon: 'images-outline',
        onSelect: () => newGallery(files, title),
      },
      {
        label: t('picks.copyToWorkspace'),
        icon: 'copy-outline',
        onSelect: () => copyToWorkspace(files, title),
      },
    );
  }
  const items = uses.map((use): MenuItem => ({
    ...use,
    onSelect() {
      use.onSelect();
      shown.onWorkedFrom();
    },
  }));
  if (mayAnswer && latest && isLocked(latest)) {
    items.push({
      label: t('picks.reopen'),
      icon: 'lock-open-outline',
      onSelect: () => void reopen(latest.id).catch(toast.error),
    });
  }
  return items;
}
