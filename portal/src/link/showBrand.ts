import type { SharedBrand } from '@glassine/core/visitors/openLink';
import { brand, type ShownLogo } from '../kit/brand';

async function loadLogo({
  load,
  mimeType,
  tone,
}: NonNullable<SharedBrand['logo']>): Promise<ShownLogo> {
  return { tone, url: URL.createObjectURL(new Blob([await load()], { type: mimeType })) };
}

/** The name shows at once and the logo follows. A logo that fails to arrive leaves the name. */
export async function showBrand(shared: SharedBrand | null): Promise<void> {
  brand.value = shared && { name: shared.name, logo: null };
  if (!shared?.logo) return;
  brand.value = { name: shared.name, logo: await loadLogo(shared.logo).catch(() => null) };
}
