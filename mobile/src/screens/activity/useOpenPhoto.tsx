import { pickedFiles, type GalleryPhoto } from '@glassine/core/activity/pickedPhotos';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { useViewer } from '../../state/viewer/useViewer';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { PhotoThreads } from './PhotoThreads';

interface Opening {
  photos: readonly GalleryPhoto[];
  photoId: string;
  withThread?: boolean;
  /** Told the place, among those given, of each photo that the viewer turns to. */
  onShow?(index: number): void;
}

/** Opens a gallery's photo in the viewer, with what clients said about it. */
export function useOpenPhoto(): (gallery: Gallery, opening: Opening) => void {
  const { t } = useTranslation('activity');
  const hub = useWorkspaceHub();
  const viewer = useViewer();

  return (gallery, { photos, photoId, withThread, onShow }) => {
    const library = hub.open(gallery.workspaceId)?.library;
    const photoIds = new Map(photos.map((photo) => [photo.fileId, photo.photoId]));
    const files = library ? pickedFiles(library, [...photoIds.keys()]) : [];
    const fileId = photos.find((photo) => photo.photoId === photoId)?.fileId;
    if (!fileId || !files.some(({ id }) => id === fileId)) return toast.info(t('photoGone'));
    viewer.open({
      files,
      fileId,
      onShow: (shownId) => onShow?.(photos.findIndex((photo) => photo.fileId === shownId)),
      panel: {
        label: t('comments.title'),
        icon: 'chatbubble-outline',
        initiallyOpen: withThread,
        render: ({ id }) => (
          <PhotoThreads key={id} gallery={gallery} photoId={photoIds.get(id) ?? id} />
        ),
      },
    });
  };
}
