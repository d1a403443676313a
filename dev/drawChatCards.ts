// Draws the pictures that a chat shows for a link. They hold no words, so one serves every language.
import sharp from 'sharp';
import { repoPath } from './run/environment';

const INK = '#1D4E89';
const RULE = '#D9D3C9';

/** Sky, horizon, sun, and three ridges from far to near. */
const LIGHTS = {
  dawn: ['#8FB4DC', '#FBDDC3', '#FFF6E6', '#B4A9C0', '#6F7FA8', '#2F4C7C'],
  noon: ['#6FA6D6', '#DCEBF0', '#FFFFFF', '#9DBDB6', '#5F9484', '#2F6454'],
  dusk: ['#C9748A', '#FBC98F', '#FFF0D0', '#C2797C', '#87506D', '#472F52'],
};

const placed = (x: number, y: number, angle: number, drawing: string): string =>
  `<g transform="translate(${x} ${y}) rotate(${angle})">${drawing}</g>`;

const sheet = (width: number, height: number): string =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="8"
    fill="#fff" filter="url(#shadow)"/>`;

function print(light: keyof typeof LIGHTS): string {
  const [sky, horizon, sun, far, middle, near] = LIGHTS[light];
  return `${sheet(270, 350)}
    <linearGradient id="${light}" x2="0" y2=".6"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <g transform="scale(${light === 'noon' ? -1 : 1} 1) translate(-120 -160)">
      <rect width="240" height="320" fill="url(#${light})"/>
      <circle cx="168" cy="84" r="42" fill="${sun}" opacity=".25"/><circle cx="168" cy="84" r="25" fill="${sun}"/>
      <path d="M0 160l34-34 16 10 30-42 44 58 18-12 36 30 30-26 32 26v150H0z" fill="${far}"/>
      <path d="M0 188l40 22 46-40 52 46 44-28 58 40v92H0z" fill="${middle}"/>
      <path d="M0 250q60-30 120-2t120 6v66H0z" fill="${near}"/>
    </g>`;
}

const rules = (x: number, y: number, widths: number[]): string =>
  widths
    .map(
      (width, row) =>
        `<rect x="${x}" y="${y + row * 24}" width="${width}" height="8" rx="4" fill="${RULE}"/>`,
    )
    .join('');

const letter = `${sheet(260, 340)}<rect x="-98" y="-132" width="104" height="14" rx="7" fill="${INK}"/>
  ${rules(-98, -92, [196, 180, 196, 120, 196, 170, 196, 90])}`;

/** Translucent, as glassine is. */
const sleeve = `<path d="M318 352h564v166a44 44 0 0 1-44 44H362a44 44 0 0 1-44-44z" fill="url(#sleeve)"
  stroke="#fff" stroke-width="2" filter="url(#shadow)"/>`;

const badge = (path: string): string => `<circle cx="600" cy="457" r="54" fill="${INK}"/>
  <path transform="translate(600 457)" d="${path}" fill="none" stroke="#fff" stroke-width="7"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const contract = `${sheet(380, 490)}<rect x="-146" y="-196" width="160" height="16" rx="8" fill="${INK}"/>
  ${rules(-146, -148, [292, 270, 292, 190])}${rules(-146, -36, [292, 282, 140])}
  <path d="M-146 178h292" stroke="#A39C91" stroke-width="2"/>
  <path d="M-130 164c34-22 62-84 46-88s-26 78-16 86 26-44 38-42-8 38 4 38 20-32 32-32-4 32 8 30 34-66 22-64-14 66 2 66 18-26 30-26 0 22 14 20 26-8 40-16"
    fill="none" stroke="${INK}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;

const pen = `<g filter="url(#shadow)"><path d="M0 0l-12-46h24z" fill="#C9A45C"/>
  <path d="M-14-44v-222a14 14 0 0 1 28 0v222z" fill="${INK}"/><path d="M-14-176h28v9h-28z" fill="#C9A45C"/></g>`;

/** Some chats crop to the middle square, so each drawing keeps within it. */
const DRAWINGS = {
  gallery: [
    placed(462, 310, -10, print('noon')),
    placed(738, 310, 10, print('dusk')),
    placed(600, 254, 0, print('dawn')),
    sleeve,
    badge('M0 23C-42-4-18-36 0-13 18-36 42-4 0 23z'),
  ],
  files: [
    placed(490, 276, -8, letter),
    placed(706, 268, 7, print('dawn')),
    sleeve,
    badge('M0-23v46m-19-19 19 19 19-19'),
  ],
  request: [
    placed(
      490,
      286,
      -8,
      `<rect x="-130" y="-170" width="260" height="340" rx="12" fill="#fff" fill-opacity=".45"
      stroke="${INK}" stroke-opacity=".5" stroke-width="4" stroke-dasharray="14 12" stroke-linecap="round"/>`,
    ),
    placed(706, 244, 9, print('dusk')),
    sleeve,
    badge('M0 23v-46m-19 19 19-19 19 19'),
  ],
  signature: [
    placed(570, 318, -7, sheet(380, 490)),
    placed(594, 314, 2, contract),
    placed(684, 456, 34, pen),
  ],
};

const card = (
  drawing: string[],
): string => `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
  <radialGradient id="paper" cy=".4" r=".75"><stop stop-color="#F8F5F0"/><stop offset="1" stop-color="#E6DFD4"/></radialGradient>
  <linearGradient id="sleeve" x2="0" y2=".6"><stop stop-color="#F1F5FA" stop-opacity=".8"/><stop offset="1" stop-color="#E4ECF6"/></linearGradient>
  <filter id="shadow" filterUnits="userSpaceOnUse" x="-400" y="-400" width="1600" height="1100" color-interpolation-filters="sRGB">
    <feDropShadow dx="0" dy="10" stdDeviation="14" flood-color="#3A2E1E" flood-opacity=".2"/>
  </filter>
  <rect width="1200" height="630" fill="url(#paper)"/>${drawing.join('')}</svg>`;

for (const [kind, drawing] of Object.entries(DRAWINGS)) {
  await sharp(Buffer.from(card(drawing)))
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toFile(repoPath(`portal/public/cards/${kind}.jpg`));
}
