import type { Bytes } from '@glassine/core/bytes';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const verbosity = VerbosityLevel.ERRORS;

GlobalWorkerOptions.workerSrc = workerUrl;

// Started on import, so that it loads while the document is still on its way.
const worker = PDFWorker.create({ verbosity });

/** Hands pdf.js the fonts, character maps and image decoders that a document turns out to need. */
class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const { dataUrls } = await import('./dataUrls');
    const url = dataUrls.get(filename);
    if (!url) throw new Error(`pdf.js has no ${filename}`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

export function openPdf(bytes: Bytes): PDFDocumentLoadingTask {
  return getDocument({
    // A copy, because pdf.js hands its buffer over to the worker.
    data: bytes.slice(),
    worker,
    verbosity,
    isEvalSupported: false,
    BinaryDataFactory: BundledData,
  });
}
