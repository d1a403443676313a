import QuickLRU from 'quick-lru';
import type { Bytes } from '../../bytes';
import { dataUrl } from '../../previews/dataUrl';
import { PICTURE_TYPE } from '../../previews/sizes';
import type { QueueOptions } from './queue';
import { versionOf, type SourceFacts } from '../picking/source';

const THUMBNAILS_KEPT = 50;

type PreviewMaker = QueueOptions['previews'];

/** A data URI, for a file whose previews were made lately. */
export type ThumbnailOf = (source: SourceFacts) => string | undefined;

/** Remembers the latest thumbnails, so that a file can be pictured before it has arrived. */
export function keepingThumbnails(
  previews: PreviewMaker,
): PreviewMaker & { thumbnailOf: ThumbnailOf } {
  const kept = new QuickLRU<string, { bytes: Bytes; url?: string }>({ maxSize: THUMBNAILS_KEPT });
  return {
    async make(source, ...how) {
      const made = await previews.make(source, ...how);
      if (made.pictures) kept.set(versionOf(source), { bytes: made.pictures.thumbnail });
      return made;
    },
    thumbnailOf(source) {
      const thumbnail = kept.get(versionOf(source));
      return thumbnail && (thumbnail.url ??= dataUrl(PICTURE_TYPE, thumbnail.bytes));
    },
  };
}
