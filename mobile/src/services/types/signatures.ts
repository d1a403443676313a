import type { ByteStore } from '@glassine/core/accounts/vault';
import type { Bytes } from '@glassine/core/bytes';
import type { Download } from '@glassine/core/downloads/download';
import type { ComponentType, Ref } from 'react';

export interface PdfFrameHandle {
  post(text: string): void;
}

export interface PdfFrameProps {
  ref: Ref<PdfFrameHandle>;
  label: string;
  /** Takes no touches and no focus, and is hidden from screen readers. */
  inert?: boolean;
  onMessage(text: string): void;
}

export interface SignaturesServices {
  /** Fills its parent with the page that draws PDFs, and carries messages to and from it. */
  PdfFrame: ComponentType<PdfFrameProps>;
  /** A browser's copy of that page, for when it is offline. Null on a phone, which bundles it. */
  frameCache: { fill(): Promise<void>; isFilled(): Promise<boolean> } | null;
  /** Like `storage`, but signing out leaves it alone. */
  releaseStorage: ByteStore;
  /** Opens the camera. Gives a small upright JPEG with no EXIF, or null if the person backs out. */
  takePhoto(): Promise<Bytes | 'denied' | 'unreadable' | null>;
  /** The share sheet on a phone, and a download in a browser. */
  sharePdf(pdf: Download): Promise<void>;
}
