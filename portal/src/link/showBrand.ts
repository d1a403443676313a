import type { SharedBrand } from '@glassine/core/visitors/openLink';
import { brand, brandLinks, type ShownLogo } from '../kit/brand';
import { whenPainted } from '../pictures/whenPainted';

async function loadLogo({
  load,
  mimeType,
  tone,
}: NonNullable<SharedBrand['logo']>): Promise<ShownLogo> {
  return { tone, url: URL.createObjectURL(new Blob([await load()], { type: mimeType })) };
}

async function showLinks(contact: SharedBrand['contact']): Promise<void> {
  await whenPainted();
  brandLinks.value = contact ? (await import('./BrandLinks')).BrandLinks(contact) : null;
}

/** The name shows at once and the logo follows. A logo that fails to arrive leaves the name. */
export async function showBrand(shared: SharedBrand | null): Promise<void> {
  brand.value = shared && { name: shared.name, logo: null };
  showLinks(shared?.contact).catch(() => null);
  if (!shared?.logo) return;
  brand.value = { name: shared.name, logo: await loadLogo(shared.logo).catch(() => null) };
}
