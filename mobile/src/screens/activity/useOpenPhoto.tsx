import type { Gallery } from '@glassine/core/galleries/gallery';
import { isFile } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { useViewer } from '../../state/viewer/useViewer';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { PhotoThreads } from './PhotoThreads';

interface Opening {
  fileIds: readonly string[];
  fileId: string | undefined;
  withThread?: boolean;
  /** Told the place, among those given, of each photo that the viewer turns to. */
  onShow?(index: number): void;
}

/** Opens a gallery's photo in the viewer, with what clients said about it. */
export function useOpenPhoto(): (gallery: Gallery, opening: Opening) => void {
  const { t } = useTranslation('activity');
  const hub = useWorkspaceHub();
  const viewer = useViewer();

  return (gallery, { fileIds, fileId, withThread, onShow }) => {
    const library = hub.open(gallery.workspaceId)?.library;
    const files = fileIds.map((id) => library?.get(id)).filter(isFile);
    if (!fileId || !files.some(({ id }) => id === fileId)) return toast.info(t('photoGone'));
    viewer.open({
      files,
      fileId,
      onShow: (shownId) => onShow?.(fileIds.indexOf(shownId)),
      panel: {
        label: t('comments.title'),
        icon: 'chatbubble-outline',
        initiallyOpen: withThread,
        render: (file) => <PhotoThreads key={file.id} gallery={gallery} fileId={file.id} />,
      },
    });
  };
}
