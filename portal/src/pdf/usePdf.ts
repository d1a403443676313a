import type { Bytes } from '@glassine/core/bytes';
import type { PDFPageProxy } from 'pdfjs-dist';
import { useLayoutEffect, useState } from 'preact/hooks';
import { pdf as text } from '../locales/en/pdf';
import { openPdf } from './openPdf';

interface Pdf {
  /** The first page comes alone, so that it can be drawn before the others are known. */
  pages: PDFPageProxy[];
  pageCount: number;
  problem?: string;
}

const OPENING: Pdf = { pages: [], pageCount: 0 };

const describe = (error: unknown): string =>
  error instanceof Error && error.name === 'PasswordException'
    ? text.needsPassword
    : text.unreadable;

export function usePdf(bytes: Bytes | undefined): Pdf {
  const [pdf, setPdf] = useState(OPENING);

  useLayoutEffect(() => {
    if (!bytes) return;
    const task = openPdf(bytes);
    const show = (next: Pdf): void => {
      if (!task.destroyed) setPdf(next);
    };
    task.promise
      .then(async (document) => {
        const pageCount = document.numPages;
        show({ pages: [await document.getPage(1)], pageCount });
        const pages = Array.from({ length: pageCount }, (_, index) => document.getPage(index + 1));
        show({ pages: await Promise.all(pages), pageCount });
      })
      .catch((error: unknown) => show({ ...OPENING, problem: describe(error) }));
    return () => {
      setPdf(OPENING);
      void task.destroy();
    };
  }, [bytes]);

  return pdf;
}
