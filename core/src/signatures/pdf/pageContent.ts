import { PDFContentStream, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import type { Marks } from './marks';

/**
 * Gives the name that a page's drawing calls this font or picture by. The library's own names come
 * from `Math.sin`, whose last digits may differ between JavaScript engines.
 */
export function addResource(page: PDFPage, kind: 'Font' | 'XObject', ref: PDFRef): PDFName {
  const resources = page.node.normalizedEntries()[kind];
  for (let number = ref.objectNumber; ; number++) {
    const name = PDFName.of(`Glassine${number}`);
    if ((resources.get(name) ?? ref) !== ref) continue;
    resources.set(name, ref);
    return name;
  }
}

export function paintOn({ doc: { context }, node }: PDFPage, marks: Marks): void {
  node.addContentStream(context.register(PDFContentStream.of(context.obj({}), marks)));
}
