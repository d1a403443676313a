import { withText } from '@glassine/core/activity/comments';
import { picksCsv } from '@glassine/core/activity/exports';
import { pickedFiles, tabulatePicks } from '@glassine/core/activity/pickedPhotos';
import { isLocked } from '@glassine/core/activity/selectionRules';
import { reopenSelection, type ClientPicks } from '@glassine/core/api/contracts/activity';
import { textToBytes } from '@glassine/core/bytes';
import { bytesDownload } from '@glassine/core/downloads/download';
import { MAX_TITLE_LENGTH, type Gallery } from '@glassine/core/galleries/gallery';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import type { MenuItem } from '../../services/types/views';
import { useAccount } from '../../state/accounts/useAccount';
import { useAnswer } from '../../state/activity/useAnswer';
import { useSave } from '../../state/downloads/useSave';
import { useSaveDownload } from '../../state/downloads/useSaveDownload';
import { useNewGallery } from '../../state/galleries/useNewGallery';
import { useLibrary } from '../../state/library/useLibrary';
import { useCopyToWorkspace } from '../../state/team/useCopyToWorkspace';
import { useMayAnswer } from './useMayAnswer';

export interface ShownPicks {
  gallery: Gallery;
  name: string;
  picks: ClientPicks;
  /** The selection or the favourites, whichever is on show. */
  fileIds: readonly string[];
}

function useExportCsv({ gallery, name, picks }: ShownPicks): () => Promise<void> {
  const { t } = useTranslation('activity');
  const { primitives } = useAccount();
  const library = useLibrary(gallery.workspaceId);
  const save = useSaveDownload();

  return async () => {
    if (!library.isComplete) return toast.info(t('picks.notReady'));
    const opened = await Promise.all(
      picks.comments.map((row) => withText(primitives, gallery.key, row)),
    );
    const comments = opened.map(({ photoId, repliedBy, text }) => ({
      photoId,
      author: repliedBy === null ? name : repliedBy || t('studio'),
      text: text ?? t('comments.unreadable'),
    }));
    const csv = picksCsv(name, tabulatePicks(library, picks, comments));
    save(
      bytesDownload(
        { name: `${gallery.title} - ${name}.csv`, mimeType: 'text/csv' },
        textToBytes(csv),
      ),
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
  const { gallery, name, picks, fileIds } = shown;
  const exportCsv = useExportCsv(shown);
  const reopen = useReopen(shown);
  const save = useSave();
  const newGallery = useNewGallery();
  const copyToWorkspace = useCopyToWorkspace();
  const mayAnswer = useMayAnswer(gallery.workspaceId);
  const library = useLibrary(gallery.workspaceId);
  // Until the whole index is here, an entry would act on only some of the picks.
  const files = library.isComplete ? pickedFiles(library, fileIds) : [];
  const [latest] = picks.selections;
  const title = t('picks.newTitle', { title: gallery.title, name }).slice(0, MAX_TITLE_LENGTH);

  const items: MenuItem[] = [
    {
      label: t('picks.csv'),
      icon: 'grid-outline',
      onSelect: () => void exportCsv().catch(toast.error),
    },
    ...(files.length > 0 ? save(files) : []),
  ];
  if (mayAnswer && files.length > 0) {
    items.push(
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
  if (mayAnswer && latest && isLocked(latest)) {
    items.push({
      label: t('picks.reopen'),
      icon: 'lock-open-outline',
      onSelect: () => void reopen(latest.id).catch(toast.error),
    });
  }
  return items;
}
