import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, it } from 'vitest';
import { toFractions, viewOf } from './pageView';

const corner = fc.integer({ min: -200, max: 400 });
const side = fc.oneof(fc.integer({ min: 100, max: 900 }), fc.integer({ min: -900, max: -100 }));
const box = fc.tuple(corner, corner, side, side);

it('puts a point where pdf.js shows it, however the page is turned, cropped or offset', () =>
  fc.assert(
    fc.asyncProperty(
      box,
      box,
      fc.integer({ min: -2, max: 5 }),
      async (media, crop, quarterTurns) => {
        const document = await PDFDocument.create();
        const page = document.addPage();
        page.setMediaBox(...media);
        page.setCropBox(...crop);
        page.setRotation(degrees(90 * quarterTurns));
        const task = getDocument({ data: await document.save(), verbosity: 0 });
        const shown = (await (await task.promise).getPage(1)).getViewport({ scale: 1 });
        await task.destroy();

        const view = viewOf(page);
        const [a, b, c, d, e, f] = view.matrix;
        const [x, y] = shown.convertToPdfPoint(30, 70);
        expect([view.width, view.height]).toEqual([shown.width, shown.height]);
        expect([30 * a + 70 * c + e, 30 * b + 70 * d + f]).toEqual([
          expect.closeTo(x),
          expect.closeTo(y),
        ]);
        expect(
          toFractions(view, document.context.obj([x, y, ...shown.convertToPdfPoint(40, 90)])),
        ).toEqual({
          x: expect.closeTo(30 / view.width),
          y: expect.closeTo(70 / view.height),
          width: expect.closeTo(10 / view.width),
          height: expect.closeTo(20 / view.height),
        });
      },
    ),
    { seed: 5, numRuns: 40 },
  ));
