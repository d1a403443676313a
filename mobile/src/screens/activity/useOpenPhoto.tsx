import { pickedFiles, type GalleryPhoto } from '@glassine/core/activity/pickedPhotos';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useViewer, type ViewerPanel } from '../../state/viewer/useViewer';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { PhotoThreads } from './PhotoThreads';

interface Opening {
  photos: readonly GalleryPhoto[];
  photoId: string;
  withThread?: boolean;
  /** Told the place, among those given, of each photo that the viewer turns to. */
  onShow?(index: number): void;
}

export const threadsPanel = (
  gallery: Gallery,
  photoIdOf: (fileId: string) => string,
): ViewerPanel => ({
  label: i18n.t('activity:comments.title'),
  icon: 'chatbubble-outline',
  render: (file) => (
    <PhotoThreads key={file.id} gallery={gallery} photoId={photoIdOf(file.id)} file={file} />
  ),
});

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
        ...threadsPanel(gallery, (id) => photoIds.get(id) ?? id),
        initiallyOpen: withThread,
      },
    });
  };
}
