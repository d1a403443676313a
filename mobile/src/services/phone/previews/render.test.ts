import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import * as skia from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { previewsServices } from './previewsServices';

jest.mock('@shopify/react-native-skia', () => ({
  __esModule: true,
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: {},
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator/src/ImageManipulator.types'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('react-native-blurhash', () => ({ Blurhash: { encode: async () => 'blur' } }));
const { Skia, ImageFormat } = skia;

beforeAll(async () => {
  // Expo's decoder lacks the UTF-16 that this build asks for.
  const { TextDecoder } = jest.requireActual('node:util');
  Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
  Object.assign(Skia, JsiSkApi(await loadCanvasKit()));
});

const decode = (bytes) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));

function draw(width, height, paint) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  paint(surface.getCanvas());
  return surface.makeImageSnapshot();
}

/** A JPEG has no transparency: iOS writes white in its place, and Android black. */
const bitmap = (image) => ({
  image,
  width: image.width(),
  height: image.height(),
  release() {},
  async saveAsync({ format }) {
    const flat = draw(image.width(), image.height(), (canvas) => {
      if (format === 'jpeg')
        canvas.drawColor(Skia.Color(Platform.OS === 'ios' ? 'white' : 'black'));
      canvas.drawImage(image, 0, 0);
    });
    const file = new File(Paths.cache, 'saved');
    file.write(flat.encodeToBytes(ImageFormat[format.toUpperCase()], 90));
    return file;
  },
});

jest.mocked(ImageManipulator.manipulate).mockImplementation((picture: any): any => {
  let image = picture.image ?? decode(new File(picture).bytesSync());
  const redraw = (width, height, move) => {
    image = draw(width, height, (canvas) => {
      canvas.translate(width / 2, height / 2);
      move(canvas);
      canvas.drawImage(image, -image.width() / 2, -image.height() / 2);
    });
  };
  return {
    resize: ({ width, height }) =>
      redraw(width, height, (canvas) =>
        canvas.scale(width / image.width(), height / image.height()),
      ),
    crop({ originX, originY, width, height }) {
      image = draw(width, height, (canvas) => canvas.drawImage(image, -originX, -originY));
    },
    flip: () => redraw(image.width(), image.height(), (canvas) => canvas.scale(-1, 1)),
    rotate(degrees) {
      const sides = [image.width(), image.height()];
      if (degrees % 180) sides.reverse();
      redraw(...sides, (canvas) => canvas.rotate(degrees, 0, 0));
    },
    renderAsync: async () => bitmap(image),
    release() {},
  };
});

/** A PNG with its top left quarter in this colour, and the rest transparent. */
function quarter(colour, width = 60, height = 40) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  const box = { x: 0, y: 0, width: width / 2, height: height / 2 };
  return draw(width, height, (canvas) => canvas.drawRect(box, paint)).encodeToBytes();
}

async function previewOf(png) {
  const file = new File(Paths.document, 'a.png');
  file.write(png);
  const source = { ...sourceFromBytes('a.png', '', new Uint8Array(png)), uri: file.uri };
  return quartersOf((await previewsServices({} as never).previews.make(source)).pictures.preview);
}

/** The picture's size, and how light each of its quarters is in reading order, from 0 to 10. */
function quartersOf(jpeg) {
  const image = decode(jpeg);
  const [width, height] = [image.width(), image.height()];
  const format = { colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { width, height, ...format });
  const at = (x, y) => Math.round(pixels[4 * ((y * height * width) / 4 + (x * width) / 4)] / 25.5);
  return `${width}x${height}: ${[at(1, 1), at(3, 1), at(1, 3), at(3, 3)].join(' ')}`;
}

test('a white logo and a black one are both seen', async () => {
  expect(await previewOf(quarter('white'))).toBe('60x40: 10 2 2 2');
  expect(await previewOf(quarter('black'))).toBe('60x40: 0 10 10 10');
});

test('a panorama keeps its pixels', async () => {
  expect(await previewOf(quarter('black', 3000, 40))).toBe('3000x40: 0 10 10 10');
});

test('a part of a picture is cut out before it is shrunk', async () => {
  const { shrinkJpeg } = previewsServices({} as never);
  const onWhite = draw(600, 400, (canvas) => {
    canvas.drawColor(Skia.Color('white'));
    canvas.drawImage(decode(quarter('black', 600, 400)), 0, 0);
  });
  const picture = new Uint8Array(onWhite.encodeToBytes());
  const cutAt = (x, y) =>
    shrinkJpeg(picture, { width: 64, height: 64 }, 0.9, { x, y, width: 128, height: 128 });
  expect(quartersOf(await cutAt(236, 0))).toBe('64x64: 0 10 0 10');
  expect(quartersOf(await cutAt(0, 136))).toBe('64x64: 0 0 10 10');
});

test.each([
  [2, '60x40: 10 0 10 10'],
  [3, '60x40: 10 10 10 0'],
  [5, '40x60: 0 10 10 10'],
  [6, '40x60: 10 0 10 10'],
  [8, '40x60: 10 10 0 10'],
])('orientation %i is applied', async (turn, expected) => {
  const exif = `0000001a655849664d4d002a0000000800010112000300000001000${turn}${'0'.repeat(20)}`;
  const png = quarter('black');
  const turned = Buffer.concat([png.subarray(0, 33), Buffer.from(exif, 'hex'), png.subarray(33)]);
  expect(await previewOf(new Uint8Array(turned))).toBe(expected);
});
