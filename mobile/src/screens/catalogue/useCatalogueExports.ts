import { pickedFiles } from '@glassine/core/activity/pickedPhotos';
import { textToBytes } from '@glassine/core/bytes';
import { NAME_LISTS, type Catalogue } from '@glassine/core/catalogue/nameLists';
import { countNamesakes } from '@glassine/core/catalogue/namesakes';
import { smartCollection } from '@glassine/core/catalogue/smartCollection';
import { bytesDownload } from '@glassine/core/downloads/download';
import { catalogueNamesOf, type FileItem } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import type { MenuItem } from '../../services/types/views';
import { useServices } from '../../services/useServices';
import { useSaveDownload } from '../../state/downloads/useSaveDownload';
import { useLibrary } from '../../state/library/useLibrary';

type CopyNames = (fileIds: readonly string[], catalogue?: Catalogue) => void;

export function useCopyNames(workspaceId: string): CopyNames {
  const { t } = useTranslation(['activity', 'catalogue']);
  const { copyText } = useServices();
  const library = useLibrary(workspaceId);

  return (fileIds, catalogue = 'lightroom') => {
    const files = pickedFiles(library, fileIds);
    const missing = fileIds.length - files.length;
    if (missing > 0 && !library.isComplete) return toast.info(t('picks.notReady'));
    const namesakes = countNamesakes(library, files, catalogue);
    const cautions = [
      missing > 0 && t('picks.missing', { count: missing }),
      namesakes > 0 && t('catalogue:exports.namesakes', { count: namesakes }),
      namesakes > 0 && catalogue === 'lightroom' && t('catalogue:exports.exactInstead'),
    ];
    const description =
      cautions.filter(Boolean).join(' ') || t(`catalogue:exports.hints.${catalogue}`);
    const tell = cautions.some(Boolean) ? toast.info : toast.success;
    copyText(NAME_LISTS[catalogue](files.flatMap(catalogueNamesOf))).then(
      () => tell(t('picks.copied', { count: files.length }), { description }),
      toast.error,
    );
  };
}

export interface NamedPicks {
  title: string;
  files: readonly FileItem[];
}

/** The ways back into a catalogue, other than Copy for Lightroom. */
export function useCatalogueExports(
  {
    workspaceId,
    title,
    fileIds,
  }: { workspaceId: string; title: string; fileIds: readonly string[] },
  onCopyFiles: (picks: NamedPicks) => void,
): MenuItem[] {
  const { t } = useTranslation(['catalogue', 'activity', 'common']);
  const { folders } = useServices().uploader;
  const library = useLibrary(workspaceId);
  const copyNames = useCopyNames(workspaceId);
  const save = useSaveDownload();
  const files = pickedFiles(library, fileIds);
  if (!library.isComplete || files.length === 0) return [];

  async function saveCollection(): Promise<void> {
    const count = fileIds.length - files.length;
    const notes = [t('exports.importHint'), count > 0 && t('activity:picks.missing', { count })];
    const isWanted = await confirm({
      title: t('exports.smartCollection'),
      message: notes.filter(Boolean).join(' '),
      confirmLabel: t('common:save'),
    });
    if (!isWanted) return;
    // Given a text type, Android would add ".txt" to the name.
    const typed = { name: `${title}.lrsmcol`, mimeType: 'application/octet-stream' };
    save(bytesDownload(typed, textToBytes(smartCollection(library, title, files))));
  }

  const copyFiles: MenuItem = {
    label: t('copy.title'),
    icon: 'folder-outline',
    onSelect: () => onCopyFiles({ title, files }),
  };
  return [
    {
      label: t('exports.smartCollection'),
      icon: 'document-outline',
      onSelect: () => void saveCollection().catch(toast.error),
    },
    ...(['captureOne', 'photoMechanic', 'photoMechanicPlus'] as const).map(
      (catalogue): MenuItem => ({
        label: t(`exports.${catalogue}`),
        icon: 'copy-outline',
        onSelect: () => copyNames(fileIds, catalogue),
      }),
    ),
    ...(folders ? [copyFiles] : []),
  ];
}
