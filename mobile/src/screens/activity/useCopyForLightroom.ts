import { lightroomFilter } from '@glassine/core/activity/exports';
import { countNamesakes } from '@glassine/core/activity/namesakes';
import { pickedFiles } from '@glassine/core/activity/pickedPhotos';
import { cameraNameOf } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { useServices } from '../../services/useServices';
import { useLibrary } from '../../state/library/useLibrary';

export function useCopyForLightroom(workspaceId: string): (fileIds: readonly string[]) => void {
  const { t } = useTranslation('activity');
  const { copyText } = useServices();
  const library = useLibrary(workspaceId);

  return (fileIds) => {
    const files = pickedFiles(library, fileIds);
    const missing = fileIds.length - files.length;
    if (missing > 0 && !library.isComplete) return toast.info(t('picks.notReady'));
    const namesakes = countNamesakes(library, files);
    const cautions = [
      missing > 0 && t('picks.missing', { count: missing }),
      namesakes > 0 && t('picks.namesakes', { count: namesakes }),
    ];
    const description = cautions.filter(Boolean).join(' ') || t('picks.pasteHint');
    const tell = cautions.some(Boolean) ? toast.info : toast.success;
    copyText(lightroomFilter(files.map(cameraNameOf))).then(
      () => tell(t('picks.copied', { count: files.length }), { description }),
      toast.error,
    );
  };
}
