import { readFileSync } from 'node:fs';
import { STANDARD_WATERMARK, toWatermark } from '@glassine/core/watermarks/watermark';
import UPNG from '@pdf-lib/upng';
import * as skia from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { drawWatermark } from './watermark';

// The library's own calls, on Skia's WebAssembly build, so that real pixels are drawn.
jest.mock('@shopify/react-native-skia', () => ({
  __esModule: true,
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: {},
}));
const { Skia } = skia;

beforeAll(async () => {
  // Expo's decoder lacks the UTF-16 that this build asks for.
  Object.defineProperty(globalThis, 'TextDecoder', {
    value: jest.requireActual('node:util').TextDecoder,
  });
  const api = JsiSkApi(await loadCanvasKit());
  // That build has no system fonts.
  const font = readFileSync(
    require.resolve('@expo-google-fonts/jost/600SemiBold/Jost_600SemiBold.ttf'),
  );
  const fonts = api.TypefaceFontProvider.Make();
  fonts.registerFont(
    api.Typeface.MakeFreeTypeFaceFromData(api.Data.fromBytes(new Uint8Array(font))),
    'sans-serif',
  );
  Object.assign(Skia, api, {
    // As in the phones' JsiSkDataFactory.h.
    Data: { fromBytes: ({ buffer }) => api.Data.fromBytes(new Uint8Array(buffer)) },
    ParagraphBuilder: { Make: () => api.ParagraphBuilder.Make({}, fonts) },
  });
});

const plain = (level, width, height) => {
  const pixels = new Uint32Array(width * height).fill(0xff000000 + level * 0x010101);
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
};

/** A JPEG's size, and which of its quarters, in reading order, are no longer all of one grey. */
function inspect(jpeg, level) {
  expect([...jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  const [width, height] = [image.width(), image.height()];
  const format = { colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { width, height, ...format });
  const marked = [false, false, false, false];
  for (let at = 0; at < width * height; at++) {
    const change = pixels[4 * at] - level;
    if (change > 20 || change < -20)
      marked[(at >= (width * height) / 2) * 2 + (at % width >= width / 2)] = true;
  }
  return { width, height, marked };
}

test.each([0, 255])(
  'the standard mark shows all over both pictures of a photo of grey %i',
  async (level) => {
    const drawn = await drawWatermark(
      plain(level, 1500, 1000),
      toWatermark(STANDARD_WATERMARK, null),
    );
    const marked = [true, true, true, true];
    expect(inspect(drawn.preview, level)).toEqual({ width: 1500, height: 1000, marked });
    expect(inspect(drawn.thumbnail, level)).toEqual({ width: 640, height: 427, marked });
  },
);

test('a black logo stands where it was put, and shows on a black photo', async () => {
  const bytes = Uint8Array.of(0, ...plain(0, 60, 20)).subarray(1);
  const logo = { mimeType: 'image/png', bytes, tone: 'black' };
  const chosen = { kind: 'logo', isTiled: false, across: 1, down: 0, opacity: 0.8 };
  const mark = toWatermark({ ...STANDARD_WATERMARK, ...chosen }, logo);
  const { preview } = await drawWatermark(plain(0, 400, 600), mark);
  expect(inspect(preview, 0).marked).toEqual([false, true, false, false]);
});

test('a logo that cannot be read gives no picture, rather than a clean one', async () => {
  const logo = { mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) };
  const mark = toWatermark({ ...STANDARD_WATERMARK, kind: 'logo' }, logo);
  await expect(drawWatermark(plain(0, 40, 60), mark)).rejects.toThrow('could not be drawn');
});
