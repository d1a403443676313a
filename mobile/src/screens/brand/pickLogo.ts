import type { Logo } from '@glassine/core/brand/brand';
import { logoTone } from '@glassine/core/brand/logoTone';
import { fromBase64, type Bytes } from '@glassine/core/bytes';
import UPNG from '@pdf-lib/upng';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp at the size that pages show it, and under the server's limit even if nothing compresses. */
const BOX = { width: 600, height: 200 };
const SAMPLE = { width: 48, height: 48 };

async function redraw(uri: string, size: { width: number; height: number }): Promise<Bytes> {
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return fromBase64(base64);
}

/** Redraws the chosen picture as a small PNG, which keeps transparency and drops metadata. */
export async function pickLogo(): Promise<Logo | null> {
  const [picked] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!picked) return null;
  const { uri, width, height } = picked;
  const scale = Math.min(1, BOX.width / width, BOX.height / height);
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const bytes = await redraw(uri, { width: scaled(width), height: scaled(height) });
  const [pixels] = UPNG.toRGBA8(UPNG.decode((await redraw(uri, SAMPLE)).buffer));
  return { mimeType: 'image/png', bytes, tone: pixels && logoTone(new Uint8Array(pixels)) };
}
