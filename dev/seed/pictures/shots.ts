import { arcade, balconies, stairways } from './architecture';
import type { Scene } from './film';
import { HOURS } from './hours';
import { LANDS } from './lands';
import { landscape } from './landscape';
import { shoreline } from './shoreline';
import { slotCanyon } from './slotCanyon';
import { stillLife } from './stillLife';

export interface Shot {
  scene: Scene;
  seed: number;
  isPortrait: boolean;
}

const wide = (scene: Scene, seed: number): Shot => ({ scene, seed, isPortrait: false });
const tall = (scene: Scene, seed: number): Shot => ({ scene, seed, isPortrait: true });

const view = (land: keyof typeof LANDS, hour: keyof typeof HOURS): Scene =>
  landscape(LANDS[land], HOURS[hour]);

const [CHALK, OAT, RUST, MOSS, INK, OCHRE, SLATE] = [
  0xf1ebe0, 0xd9c7ac, 0xb4552f, 0x6f7d5a, 0x24395c, 0xd19a3c, 0x35373a,
];

export const SHOTS = {
  mountainsDayOne: [
    wide(view('lake', 'morning'), 9),
    tall(view('ridges', 'mist'), 2),
    wide(view('summits', 'morning'), 3),
    wide(view('ridges', 'dawn'), 4),
    tall(view('lake', 'morning'), 5),
    wide(view('ridges', 'golden'), 6),
    tall(view('summits', 'alpenglow'), 7),
    wide(view('tarn', 'night'), 8),
  ],
  mountainsDayTwo: [
    wide(view('lake', 'alpenglow'), 1),
    tall(view('ridges', 'sunset'), 10),
    wide(view('summits', 'evening'), 11),
    wide(view('ridges', 'mist'), 12),
    tall(view('lake', 'evening'), 13),
    wide(view('summits', 'dawn'), 14),
    wide(view('lake', 'evening'), 21),
    tall(view('tarn', 'night'), 16),
  ],
  ceramics: [
    wide(
      stillLife(0xd8c3a8, 0xe9e0d2, [
        ['bottle', RUST, -0.17, -0.19, 0.38],
        ['moon', CHALK, 0.04, -0.22, 0.24],
        ['bowl', MOSS, 0.25, -0.26, 0.085],
      ]),
      1,
    ),
    tall(stillLife(0x8d9a80, 0xd9cdb8, [['urn', CHALK, -0.04, -0.24, 0.44]]), 2),
    wide(
      stillLife(0x3a4250, 0x6b5443, [
        ['moon', OCHRE, -0.1, -0.21, 0.31],
        ['cup', CHALK, 0.17, -0.25, 0.11],
      ]),
      3,
    ),
    tall(
      stillLife(0xc27a58, 0xe2cdb4, [
        ['bottle', SLATE, -0.08, -0.22, 0.46],
        ['cup', OAT, 0.1, -0.3, 0.12],
      ]),
      4,
    ),
    wide(
      stillLife(0xe9e4dc, 0xcbb79c, [
        ['urn', INK, 0.1, -0.19, 0.35],
        ['bottle', OAT, -0.24, -0.2, 0.27],
        ['bowl', INK, -0.08, -0.26, 0.09],
      ]),
      5,
    ),
    tall(stillLife(0xe3bfb2, 0xf0e8de, [['moon', MOSS, -0.02, -0.25, 0.33]]), 6),
    wide(
      stillLife(0x55604a, 0xb59b7a, [
        ['bottle', CHALK, -0.26, -0.2, 0.33],
        ['bottle', OAT, -0.07, -0.21, 0.4],
        ['urn', RUST, 0.15, -0.23, 0.27],
      ]),
      7,
    ),
    tall(
      stillLife(0xd6a552, 0xece2d0, [
        ['urn', SLATE, 0.03, -0.21, 0.38],
        ['bowl', CHALK, -0.1, -0.32, 0.11],
      ]),
      8,
    ),
  ],
  hotel: [
    wide(arcade(0xe08a62, 0.31, HOURS.morning), 1),
    tall(stairways([0xd9543f, 0xf0a08c, 0xf6cdbb, 0xe57f6a]), 2),
    wide(balconies(0xf4f0e8, HOURS.morning), 3),
    tall(arcade(0xf6c470, 0.56, HOURS.morning), 4),
    wide(stairways([0x2f62a8, 0xf4efe6, 0x8fb4dc]), 5),
    tall(balconies(0xf0c4a0, HOURS.alpenglow), 6),
    tall(stairways([0xe0a030, 0xf4e6cc, 0xc8643c, 0xf0d0a0]), 7),
    wide(arcade(0xeab0a0, 0.4, HOURS.golden), 8),
  ],
  desert: [
    wide(view('dunes', 'evening'), 1),
    tall(slotCanyon, 2),
    wide(view('mesas', 'evening'), 3),
    tall(view('dunes', 'alpenglow'), 4),
    wide(view('dunes', 'dawn'), 5),
    wide(slotCanyon, 6),
    tall(view('mesas', 'alpenglow'), 3),
    wide(view('mesas', 'sunset'), 8),
    tall(slotCanyon, 9),
  ],
  coast: [
    wide(view('sea', 'sunset'), 13),
    tall(shoreline, 2),
    wide(view('tarn', 'aurora'), 3),
    wide(view('sea', 'mist'), 4),
    tall(view('sea', 'dawn'), 5),
    wide(shoreline, 6),
    tall(view('sea', 'aurora'), 7),
    wide(view('sea', 'golden'), 8),
    wide(view('sea', 'morning'), 9),
  ],
};
