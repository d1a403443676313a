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
}
