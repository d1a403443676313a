import type { SharedBrand } from '@glassine/core/visitors/openLink';
import { brand } from '../kit/brand';

/** The name shows at once and the logo follows. A logo that fails to arrive leaves the name. */
export async function showBrand(shared: SharedBrand | null): Promise<void> {
  brand.value = shared && { name: shared.name };
  if (!shared?.logo) return;
  const bytes = await shared.logo.load().catch(() => null);
  if (!bytes) return;
  const logoUrl = URL.createObjectURL(new Blob([bytes], { type: shared.logo.mimeType }));
  brand.value = { name: shared.name, logoUrl };
}
