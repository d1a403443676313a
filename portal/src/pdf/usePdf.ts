import type { Bytes } from '@glassine/core/bytes';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useLayoutEffect, useState } from 'preact/hooks';
import { pdf as text } from '#words/pdf';
import { openPdf } from './openPdf';

interface Pdf {
  pages: PDFPageProxy[];
  pageCount: number;
  document?: PDFDocumentProxy;
  problem?: string;
  loadRest?: () => void;
}

const OPENING: Pdf = { pages: [], pageCount: 0 };

const describe = (error: unknown): string =>
  error instanceof Error && error.name === 'PasswordException'
    ? text.needsPassword
    : text.unreadable;

/** Gives the first page alone, so that nothing holds it up, and the others when asked. */
export function usePdf(bytes: Bytes | undefined): Pdf {
  const [pdf, setPdf] = useState(OPENING);

  useLayoutEffect(() => {
    if (!bytes) return;
    const task = openPdf(bytes);

    async function read(most: number): Promise<Pdf> {
      const document = await task.promise;
      const pageCount = document.numPages;
      const length = Math.min(most, pageCount);
      const pages = await Promise.all(
        Array.from({ length }, (_, index) => document.getPage(index + 1)),
      );
      return {
        document,
        pages,
        pageCount,
        loadRest: length < pageCount ? () => void load(pageCount) : undefined,
      };
    }

    async function load(most: number): Promise<void> {
      const next = await read(most).catch((error: unknown) => ({
        ...OPENING,
        problem: describe(error),
      }));
      if (!task.destroyed) setPdf(next);
    }

    void load(1);
    return () => {
      setPdf(OPENING);
      void task.destroy();
    };
  }, [bytes]);

  return pdf;
}
