import type { Bytes } from '@glassine/core/bytes';
import type { LocalUrl } from '@glassine/core/downloads/download';
import type { Previews, ShrinkJpeg } from '@glassine/core/previews/previews';
import type { DrawWatermark } from '@glassine/core/watermarks/watermark';

export interface PreviewsServices {
  previews: Previews;
  drawWatermark: DrawWatermark;
  shrinkJpeg: ShrinkJpeg;
  /** An address that an image view can load. The picture stays in memory. */
  pictureUrl(jpeg: Bytes): LocalUrl;
}
