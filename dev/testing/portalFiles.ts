import { mimeTypeOf } from '@glassine/core/previews/kinds';
import type { PixelSize } from '@glassine/core/previews/sizes';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { drawPhoto, sharpPreviews } from './pictures';
import type { TestFile } from './uploads';

export const cameraName = (index: number): string => `DSC_${4100 + index}.jpg`;

/** The file with the pictures and the record that an uploading device would make. */
export async function withPictures(name: string, bytes: Uint8Array): Promise<TestFile> {
  const source = sourceFromBytes(name, mimeTypeOf({ name }), new Uint8Array(bytes));
  const { facts, pictures } = await sharpPreviews.make(source);
  return { name, bytes, record: facts, ...pictures };
}

interface ShootOptions {
  seed?: number;
  size?: PixelSize;
  grain?: number;
}

/** Every third photograph is upright. */
export async function drawShoot(
  count: number,
  { seed = 0, size = { width: 900, height: 600 }, grain }: ShootOptions = {},
): Promise<TestFile[]> {
  const upright = { width: size.height, height: size.width };
  const files = [];
  for (let index = 0; index < count; index++) {
    const bytes = await drawPhoto(seed * 1000 + index, index % 3 === 1 ? upright : size, { grain });
    files.push(await withPictures(cameraName(index), bytes));
  }
  return files;
}

/** A long shoot from a short one, since drawing takes far longer than uploading. */
export const lengthen = (files: TestFile[], length: number): TestFile[] =>
  Array.from({ length: Math.ceil(length / files.length) }, () => files)
    .flat()
    .slice(0, length)
    .map((file, index) => ({ ...file, name: cameraName(index) }));

/** A second of silence for each 8 kB. */
export function silentWav(seconds: number): Buffer {
  const rate = 8000;
  const wav = Buffer.alloc(44 + seconds * rate, 128);
  wav.write('RIFF----WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  // Mono 8-bit PCM.
  [16, 0x10001, rate, rate, 0x80001].forEach((field, at) => wav.writeUInt32LE(field, 16 + at * 4));
  wav.write('data', 36);
  wav.writeUInt32LE(seconds * rate, 40);
  return wav;
}
