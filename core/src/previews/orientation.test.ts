import sharp from 'sharp';
import { expect, test } from 'vitest';
import { turnUpright } from './orientation';

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %i is turned as sharp turns it',
  async (orientation) => {
    const size = { width: 3, height: 2 };
    const pixels = Uint32Array.from([1, 2, 3, 4, 5, 6], (red) => 0xff000000 + red);
    const stored = sharp(new Uint8Array(pixels.buffer), { raw: { ...size, channels: 4 } });
    const file = await stored.withMetadata({ orientation }).png().toBuffer();
    const { data, info } = await sharp(file, { autoOrient: true, ignoreIcc: true })
      .raw()
      .toBuffer({ resolveWithObject: true });

    const turned = turnUpright({ ...size, pixels }, orientation);
    expect([turned.width, Buffer.from(turned.pixels.buffer)]).toEqual([info.width, data]);
  },
);
