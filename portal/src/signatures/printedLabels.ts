import { groupBy } from '@glassine/core/lists';
import { toPoints, type Field } from '@glassine/core/signatures/formats/fields';
import { printedLabel, type PrintedText } from '@glassine/core/signatures/labels';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { createContext } from 'preact';
import { useCallback, useContext } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type Labels = ReadonlyMap<string, string | undefined>;

const NONE: Labels = new Map();

export const PrintedLabels = createContext(NONE);

async function readText(page: PDFPageProxy): Promise<PrintedText[]> {
  const view = page.getViewport({ scale: 1 });
  const items: TextContent['items'] = [];
  // `getTextContent` iterates over this stream, which Safari cannot do.
  await page
    .streamTextContent()
    .pipeTo(new WritableStream<TextContent>({ write: (chunk) => void items.push(...chunk.items) }));
  return items.flatMap((item) => {
    if (!('str' in item) || item.dir !== 'ltr') return [];
    const [alongX, alongY, , , startX, startY] = item.transform;
    const [x, baseline] = view.convertToViewportPoint(startX, startY);
    const [nextX, nextY] = view.convertToViewportPoint(startX + alongX, startY + alongY);
    const isLevel = nextX - x > Math.abs(nextY - baseline);
    const { str: text, width, height } = item;
    return isLevel ? { text, x, y: baseline - 0.8 * height, width, height } : [];
  });
}

async function readLabels(document: PDFDocumentProxy, fields: readonly Field[]): Promise<Labels> {
  const labels = new Map<string, string | undefined>();
  const checkboxes = fields.filter(({ kind }) => kind === 'checkbox');
  for (const [index, onPage] of groupBy(checkboxes, ({ page }) => page)) {
    if (onPage.every(({ label }) => label)) continue;
    const page = await document.getPage(index + 1);
    const printed = await readText(page);
    const size = page.getViewport({ scale: 1 });
    const boxes = onPage.map((field) => ({ ...toPoints(field, size), id: field.id }));
    for (const box of boxes) labels.set(box.id, printedLabel(box, boxes, printed));
  }
  return labels;
}

/** What the document says beside each checkbox, for those that the sender did not label. */
export function usePrintedLabels(
  document: PDFDocumentProxy | undefined,
  fields: readonly Field[],
): Labels {
  const read = useCallback(
    async () => document && readLabels(document, fields),
    [document, fields],
  );
  return useAsync(read).value ?? NONE;
}

export function useLabelOf(): (field: Field) => string | undefined {
  const printed = useContext(PrintedLabels);
  return ({ id, label }) => label || printed.get(id);
}
