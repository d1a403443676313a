import type { Bytes } from '../../bytes';
import type { Watermark } from '../../watermarks/watermark';
import type { Typed } from '../kinds';
import type { Metadata, PreviewSet } from '../previews';

export type PreviewJob =
  | { task: 'photo' | 'metadata'; typed: Typed; blob: Blob }
  | { task: 'frame'; frame: ImageBitmap }
  | { task: 'watermark'; picture: Bytes; mark: Watermark };

export type PreviewResult = PreviewSet & Metadata;

/** Null when the job failed. */
export type PreviewReply = PreviewResult | null;
