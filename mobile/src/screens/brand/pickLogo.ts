import type { Logo } from '@glassine/core/brand/brand';
import { fromBase64 } from '@glassine/core/bytes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp at the size that pages show it, and under the server's limit even if nothing compresses. */
const BOX = { width: 600, height: 200 };

/** Redraws the chosen picture as a small PNG, which keeps transparency and drops metadata. */
export async function pickLogo(): Promise<Logo | null> {
  const [picked] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!picked) return null;
  const scale = Math.min(1, BOX.width / picked.width, BOX.height / picked.height);
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ width: Math.max(1, Math.floor(picked.width * scale)) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { mimeType: 'image/png', bytes: fromBase64(base64) };
}
