import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import UPNG from '@pdf-lib/upng';
import { EventEmitter } from 'expo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { previewsServices } from './previewsServices';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-blurhash', () => ({ Blurhash: { encode: async () => 'blur' } }));

/** The markers of a 3000 × 2000 JPEG, with no picture between them. */
const EMBEDDED = 'ffd8ffc0000b0807d00bb801011100ffda0008010100003f00ffd9';

const OPAQUE = new Uint8Array(UPNG.encode([new Uint8Array(1024).fill(255).buffer], 16, 16, 0));

const heldBitmaps = new Set<object>();
const decoded: string[] = [];

/** A native bitmap, which saves its size as the JPEG's content. */
function bitmap({ width, height }: { width: number; height: number }) {
  const image = {
    width,
    height,
    release: () => void heldBitmaps.delete(image),
    async saveAsync({ format }: { format: string }) {
      const file = new File(Paths.cache, 'saved.jpg');
      file.write(format === 'png' ? OPAQUE : `${width}x${height}`);
      return file;
    },
  };
  heldBitmaps.add(image);
  return image;
}

function decode(uri: string) {
  const content = Buffer.from(new File(uri).bytesSync()).toString('hex');
  decoded.push(content);
  if (!content.startsWith('ffd8')) throw new Error('Not a picture');
  return { width: 6000, height: 4000 };
}

jest.mocked(ImageManipulator.manipulate).mockImplementation((picture: any): any => {
  let size = typeof picture === 'string' ? decode(picture) : picture;
  return {
    resize: (to: object) => (size = to),
    renderAsync: async () => bitmap(size),
    release() {},
  };
});

/** As on iOS, what it was made with is applied in a later task, over anything given since. */
function videoPlayer(event: string, payload: object) {
  const player: any = Object.assign(new EventEmitter(), {
    replaceAsync: async () => undefined,
    generateThumbnailsAsync: jest.fn(async () => [bitmap({ width: 1080, height: 1920 })]),
    release: jest.fn(),
  });
  jest.mocked(createVideoPlayer).mockImplementationOnce((source) => {
    if (source) setImmediate(() => player.emit(event, payload));
    return player;
  });
  return player;
}

async function make(name: string, hex: string) {
  const bytes = Uint8Array.from(Buffer.from(hex, 'hex'));
  const file = new File(Paths.document, name);
  file.write(bytes);
  const source = { ...sourceFromBytes(name, '', bytes), uri: file.uri };
  const { facts, pictures } = await previewsServices({} as never).previews.make(source);
  const sizes =
    pictures && [pictures.preview, pictures.thumbnail].map((jpeg) => `${Buffer.from(jpeg)}`);
  return { ...facts, sizes };
}

afterEach(() => {
  expect(heldBitmaps.size).toBe(0);
  expect(Paths.cache.size).toBe(0);
  decoded.length = 0;
});

test('a photo is decoded once for its preview, its thumbnail and its placeholder', async () => {
  expect(await make('IMG_1.jpg', EMBEDDED)).toEqual({
    width: 6000,
    height: 4000,
    blurhash: 'blur',
    factsVersion: 1,
    sizes: ['2048x1365', '640x427'],
  });
  expect(decoded).toHaveLength(1);
});

test('a RAW file is shown through the JPEG inside it', async () => {
  const { sizes } = await make('IMG_1.NEF', `4d4d002a00000000${EMBEDDED}0000`);
  expect(sizes).toHaveLength(2);
  expect(decoded).toEqual([expect.stringMatching(`^ffd8.*${EMBEDDED.slice(4)}$`)]);
});

test('a video gets a poster from a little way in, and its length', async () => {
  const player = videoPlayer('sourceLoad', { duration: 95 });
  expect(await make('Film.mov', '00')).toMatchObject({
    durationSeconds: 95,
    sizes: ['1080x1920', '360x640'],
  });
  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([3]);
  expect(player.release).toHaveBeenCalled();
});

test('what the phone cannot decode goes without pictures', async () => {
  const player = videoPlayer('statusChange', { error: { message: 'Unknown codec' } });
  expect(await make('Film.avi', '00')).toEqual({ sizes: null, factsVersion: 1 });
  expect(player.release).toHaveBeenCalled();
  expect(await make('Scan.tif', '0000')).toEqual({ sizes: null, factsVersion: 1 });
});

test('a sidecar gives its marks, with no decoder', async () => {
  const xmp = `<rdf:RDF xmlns:rdf="r" xmlns:xmp="x"><rdf:Description xmp:Rating="4" xmp:Label="Grün"/></rdf:RDF>`;
  const { marks } = await make('IMG_1.xmp', Buffer.from(xmp).toString('hex'));
  expect([marks, decoded]).toEqual([{ stars: 4, label: 'green' }, []]);
});
