import type { Bytes } from '../../bytes';
import type { Watermark } from '../../watermarks/watermark';
import type { Typed } from '../kinds';
import type { PreviewSet } from '../previews';

export type PreviewJob =
  | { task: 'photo' | 'exif'; typed: Typed; blob: Blob }
  | { task: 'frame'; frame: ImageBitmap }
  | { task: 'watermark'; picture: Bytes; mark: Watermark };

/** Null when the job failed. */
export type PreviewReply = PreviewSet | null;
