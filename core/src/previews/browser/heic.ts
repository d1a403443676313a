// @ts-expect-error The package ships no types for its ES module build.
import loadUntyped from 'libheif-js/libheif-wasm/libheif-bundle.mjs';
import { textToBytes, type Bytes } from '../../bytes';
import { find, viewOf } from '../scanning';
import type { Pixels } from './pixels';

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(target: ImageData, done: (filled: ImageData | null) => void): void;
  free(): void;
}

const loadLibheif = loadUntyped as () => {
  HeifDecoder: new () => { decode(bytes: Bytes): HeifImage[] };
};

// A decoder frees its last file when it is given the next, so one serves them all.
const decoder = new (loadLibheif().HeifDecoder)();

function findProfile(bytes: Bytes): Bytes | undefined {
  const boxName = textToBytes('colrprof');
  const at = find(bytes, boxName);
  if (at < 4) return undefined;
  return bytes.subarray(at + boxName.length, at - 4 + viewOf(bytes).getUint32(at - 4));
}

export async function decodeHeic(bytes: Bytes): Promise<Pixels> {
  const images = decoder.decode(bytes);
  const [first] = images;
  if (!first) throw new Error('The file holds no HEIC picture');
  const target = new ImageData(first.get_width(), first.get_height());
  const image = await new Promise<ImageData | null>((done) => first.display(target, done));
  for (const each of images) each.free();
  if (!image) throw new Error('The HEIC picture is damaged');
  return { image, iccProfile: findProfile(bytes) };
}
