// Run by drawnPhotos.ts, once for each core: draw.ts <folder> <share> <shares>
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { DAY, MINUTE } from '@glassine/core/clock';
import sharp from 'sharp';
import { exifTime } from '../../testing/pictures';
import { Film } from './film';
import { seededRandom } from './maths';
import { SHOTS, type Shot } from './shots';

const [LONG_EDGE, SHORT_EDGE] = [1200, 800];
const ENLARGEMENT = 1.5;
const FIRST_FRAME = 2041;
const FIRST_MORNING = Date.UTC(2026, 9, 12, 6, 40);

async function draw(
  { scene, seed, isPortrait }: Shot,
  takenAt: number,
  file: string,
): Promise<void> {
  const size = isPortrait
    ? { width: SHORT_EDGE, height: LONG_EDGE }
    : { width: LONG_EDGE, height: SHORT_EDGE };
  const film = new Film(size);
  scene(film, seededRandom(seed));

  const unfinished = `${file}.${process.pid}`;
  await sharp(film.develop(), { raw: { ...size, channels: 3 } })
    .resize({ width: size.width * ENLARGEMENT, kernel: 'mitchell' })
    .withExif({
      IFD0: { Make: 'Canon', Model: 'Canon EOS R5' },
      IFD2: {
        DateTimeOriginal: exifTime(takenAt),
        LensModel: 'RF24-105mm F4 L IS USM',
        FocalLength: `${[35, 50, 70, 105][seed % 4]}/1`,
        FNumber: `${[40, 56, 80][seed % 3]}/10`,
        ExposureTime: `1/${[60, 125, 250, 400, 640][seed % 5]}`,
        ISOSpeedRatings: '100',
      },
    })
    .jpeg({ quality: 92 })
    .toFile(unfinished);
  await rename(unfinished, file);
}

const [folder = '.', share, shares] = process.argv.slice(2);
const all = Object.entries(SHOTS).flatMap(([roll, shots], day) =>
  shots.map((shot, order) => ({ roll, shot, day, order })),
);

for (const [index, { roll, shot, day, order }] of all.entries()) {
  if (index % Number(shares) !== Number(share)) continue;
  const takenAt = FIRST_MORNING + day * DAY + order * 47 * MINUTE;
  await draw(
    shot,
    takenAt,
    path.join(folder, `${roll} IMG_${FIRST_FRAME + day * 310 + order * 7}.jpg`),
  );
}
