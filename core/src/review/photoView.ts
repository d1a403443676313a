import type { PhotoTally } from '../api/contracts/review';
import { hasWholeFiles, SHOWN_WHOLE, type LinkRights } from '../rules/linkRights';

export interface TalliedPhoto {
  /** Undefined for a photo that nothing has happened to. */
  tally: PhotoTally | undefined;
  isInReview: boolean;
}

export const PHOTO_FILTERS = {
  all: (): boolean => true,
  hearted: ({ tally }: TalliedPhoto): boolean => Boolean(tally?.hearts),
  commented: ({ tally }: TalliedPhoto): boolean => Boolean(tally?.comments),
  approval: ({ tally }: TalliedPhoto): boolean => tally?.verdict === 'approval',
  changeRequest: ({ tally }: TalliedPhoto): boolean => tally?.verdict === 'changeRequest',
  waiting: ({ tally, isInReview }: TalliedPhoto): boolean => isInReview && !tally?.verdict,
};

export type PhotoFilter = keyof typeof PHOTO_FILTERS;

/** How the studio is looking at a gallery. It changes nothing for clients. */
export interface PhotoView {
  filter: PhotoFilter;
  mostPickedFirst: boolean;
}

export const EVERY_PHOTO: PhotoView = { filter: 'all', mostPickedFirst: false };

export function photosIn<Photo extends TalliedPhoto>(
  photos: readonly Photo[],
  view: PhotoView,
): Photo[] {
  const shown = photos.filter(PHOTO_FILTERS[view.filter]);
  const picksOf = ({ tally }: Photo): number => tally?.picks ?? 0;
  return view.mostPickedFirst ? shown.sort((a, b) => picksOf(b) - picksOf(a)) : shown;
}

/** Whether a link with these rights has a file of this type in this section. */
export const reaches = (rights: LinkRights, sectionId: string, mimeType: string): boolean =>
  (rights.sectionIds?.includes(sectionId) ?? true) &&
  (hasWholeFiles(rights) || !SHOWN_WHOLE.test(mimeType));
