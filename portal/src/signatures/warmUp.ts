import { getSigning } from '@glassine/core/api/contracts/signing';
import { startVisit } from '@glassine/core/api/contracts/visitors';
import { textToBytes } from '@glassine/core/bytes';
import { openPdf } from '../pdf/openPdf';

const ONE_LETTER = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 9 9]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 34>> stream
BT /F 9 Tf (a) Tj ET 0 0 m 9 9 l S
endstream endobj
trailer <</Root 1 0 R>>`;

/** A phone is slowest at its first check of a reply and its first page, so it does one of each in spare time. */
export async function warmUp(): Promise<void> {
  for (const { response } of [startVisit, getSigning]) response.safeParse({});
  const task = openPdf(textToBytes(ONE_LETTER));
  const page = await (await task.promise).getPage(1);
  const canvas = document.createElement('canvas');
  await page.render({ canvas, viewport: page.getViewport({ scale: 1 }) }).promise;
  await task.destroy();
}
