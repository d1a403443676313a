import type { Bytes } from '@glassine/core/bytes';
import type { LocalUrl } from '@glassine/core/downloads/download';
import type { Previews } from '@glassine/core/previews/previews';
import type { DrawWatermark } from '@glassine/core/watermarks/watermark';

export interface PreviewsServices {
  previews: Previews;
  drawWatermark: DrawWatermark;
  /** An address that an image view can load. The picture stays in memory. */
  pictureUrl(jpeg: Bytes): LocalUrl;
}
