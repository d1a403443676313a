import { loadBrand } from '../../brand/brand';
import { loadPresets } from '../../presets/presets';
import { loadOwnWatermark } from '../../watermarks/watermark';
import { STUDIO } from '../places';
import { fileEntry, jsonEntry, named, readOrList, type Entries, type Run } from '../run';
import type { Scope } from '../scope';

/** The owner's brand, watermark, wordings and defaults. It returns the brand's name. */
export async function* studioEntries(run: Run, { open }: Scope): Entries<string | undefined> {
  const read = <Value>(name: string, load: () => Promise<Value>): Promise<Value | undefined> =>
    readOrList(run, { name, where: STUDIO.name }, load);
  yield STUDIO;

  const watermark = await read('Watermark', () => loadOwnWatermark(run.account));
  if (watermark) yield jsonEntry(STUDIO, 'watermark', watermark);

  const presets = await read('Wordings and defaults', () => loadPresets(open));
  if (presets) yield jsonEntry(STUDIO, 'wordings and defaults', presets);

  const brand = await read('Brand', () => loadBrand(run.account));
  if (!brand) return undefined;
  const { logo, ...words } = brand;
  yield jsonEntry(STUDIO, 'brand', words);
  if (logo) yield fileEntry(named(STUDIO, `logo.${logo.mimeType.split('/')[1]}`), logo.bytes);
  return brand.name;
}
