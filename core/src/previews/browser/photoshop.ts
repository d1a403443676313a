import { initializeCanvas, readPsd, type PixelArray } from 'ag-psd';
import type { Bytes } from '../../bytes';
import type { Pixels } from './pixels';

// The library would otherwise ask a `document` for these, and a worker has none.
initializeCanvas(
  (width, height) => new OffscreenCanvas(width, height) as never,
  (width, height) => new ImageData(width, height),
);

/** Samples of 32 bits are linear light. */
function toEightBits(samples: PixelArray): ImageData['data'] {
  if (samples instanceof Uint8ClampedArray) return samples as ImageData['data'];
  const isLinear = samples instanceof Float32Array;
  const bytes = new Uint8ClampedArray(samples.length);
  for (let at = 0; at < bytes.length; at++) {
    const sample = samples[at] ?? 0;
    bytes[at] = isLinear ? 255 * sample ** (at % 4 === 3 ? 1 : 1 / 2.2) : sample / 257;
  }
  return bytes;
}

/** The flattened copy that Photoshop saves beside the layers. */
export function decodePhotoshop(file: ArrayBuffer): Pixels {
  const { imageData, imageResources } = readPsd(file, {
    useImageData: true,
    skipLayerImageData: true,
    skipLinkedFilesData: true,
    imageResourcesWhitelist: ['iccProfile', 'versionInfo'],
  });
  // Without Maximize Compatibility, that copy is a blank page with an apology on it.
  if (!imageData || imageResources?.versionInfo?.hasRealMergedData === false) {
    throw new Error('The file holds no flattened picture');
  }
  return {
    image: new ImageData(toEightBits(imageData.data), imageData.width, imageData.height),
    iccProfile: imageResources?.iccProfile as Bytes | undefined,
  };
}
