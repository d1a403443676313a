import type { PhotoTally } from '@glassine/core/api/contracts/review';
import { EMPTY_ARRANGEMENT, NO_SECTION, photoIdOf } from '@glassine/core/galleries/arrangement';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { FileItem } from '@glassine/core/library/item';
import {
  EVERY_PHOTO,
  photosIn,
  reaches,
  type PhotoView,
  type TalliedPhoto,
} from '@glassine/core/review/photoView';
import { may } from '@glassine/core/rules/linkRights';
import { useMemo, useState } from 'react';
import { useGalleryLinks, useTallies } from '../../state/review/queries';
import type { ShownSection } from '../galleries/photos/usePhotos';

/** What clients have made of a gallery's photos, and which of them the Photos tab shows. */
export interface Review {
  photos: TalliedPhoto[];
  photoIdOf(fileId: string): string;
  tallyOf(fileId: string): PhotoTally | undefined;
  view: PhotoView;
  setView(view: PhotoView): void;
  isAsArranged: boolean;
  sections: ShownSection[];
  files: FileItem[];
}

export function useReview(
  gallery: Gallery,
  all: ShownSection[],
  arrangement = EMPTY_ARRANGEMENT,
): Review {
  const tallies = useTallies(gallery);
  const links = useGalleryLinks(gallery.id);
  const [view, setView] = useState(EVERY_PHOTO);
  const isAsArranged = view.filter === 'all' && !view.mostPickedFirst;

  const photos = useMemo(() => {
    const approving = links.map(({ rights }) => rights).filter((rights) => may(rights, 'approval'));
    return all.flatMap(({ id, files }) =>
      files.map((file) => {
        const tally = tallies.get(photoIdOf(arrangement, file.id));
        const isInReview =
          Boolean(tally?.verdict) || approving.some((rights) => reaches(rights, id, file.mimeType));
        return { file, tally, isInReview };
      }),
    );
  }, [all, arrangement, links, tallies]);

  const sections = useMemo(
    () =>
      isAsArranged
        ? all
        : [{ id: '', name: NO_SECTION, files: photosIn(photos, view).map(({ file }) => file) }],
    [all, isAsArranged, photos, view],
  );
  return {
    ...{ photos, view, setView, isAsArranged, sections },
    files: useMemo(() => sections.flatMap(({ files }) => files), [sections]),
    photoIdOf: (fileId) => photoIdOf(arrangement, fileId),
    tallyOf: (fileId) => tallies.get(photoIdOf(arrangement, fileId)),
  };
}
