import type { Film } from './film';
import type { Land } from './lands';
import { fraction, mix, type Random } from './maths';
import { cloudy, speck } from './noise';

const STEPS = 520;
const TREES = 40_000;
const TREE_HEIGHT = 0.04;
const FURTHEST_TREE = 11;

export interface Viewpoint {
  land: Land;
  /** Where the camera stands. It looks along z. */
  x: number;
  z: number;
}

/** For each pixel, how far away the land is, and whether that is a tree. */
export interface Survey {
  distances: Float32Array;
  trees: Uint8Array;
}

/** Walks away from the camera, and gives each rise to the pixels that nothing nearer hides. */
function surveyColumn(
  film: Film,
  { land, x, z }: Viewpoint,
  column: number,
  distances: Float32Array,
): void {
  const across = film.xOf(column) / land.lens;
  const stride = (land.far / land.near) ** (1 / STEPS);
  let row = film.height - 1;
  let lastY = -Infinity;
  for (let away = land.near; away < land.far; away *= stride) {
    const height = Math.max(0, land.height(x + across * away, z + away, away));
    const y = land.horizon + (land.lens * (height - land.eye)) / away;
    for (; row >= 0 && film.yOf(row) <= y; row--) {
      if (height === 0) continue;
      distances[row * film.width + column] = mix(
        away,
        away / stride,
        (y - film.yOf(row)) / (y - lastY),
      );
    }
    lastY = y;
  }
}

function plantTree(
  film: Film,
  { distances, trees }: Survey,
  foot: { x: number; y: number; away: number },
  tall: number,
): void {
  const shape = Math.floor(foot.away * 1e5);
  for (let row = film.rowOf(foot.y + tall); row <= film.rowOf(foot.y); row++) {
    const down = (foot.y + tall - film.yOf(row)) / tall;
    if (down < 0 || down > 1) continue;
    const reach =
      tall * down * (0.09 + 0.09 * fraction(down * 9 + foot.away * 99) + 0.08 * speck(row, shape));
    for (
      let column = film.columnOf(foot.x - reach);
      column <= film.columnOf(foot.x + reach);
      column++
    ) {
      const index = row * film.width + column;
      if ((distances[index] as number) < foot.away) continue;
      distances[index] = foot.away;
      trees[index] = film.xOf(column) < foot.x ? 1 : 2;
    }
  }
}

function plantForest(film: Film, view: Viewpoint, survey: Survey, random: Random): void {
  const { land } = view;
  for (let planted = 0; planted < TREES; planted++) {
    const away = mix(land.near, FURTHEST_TREE, random());
    const x = film.xOf(random(0, film.width));
    const groundX = view.x + (x / land.lens) * away;
    const height = land.height(groundX, view.z + away, away);
    const isClearing = cloudy(groundX * 0.3, (view.z + away) * 0.3) > random(0.5, 0.7);
    if (height < 0.003 || height > land.treeLine * random(0.5, 1) || isClearing) continue;
    const y = land.horizon + (land.lens * (height - land.eye)) / away;
    plantTree(film, survey, { x, y, away }, (land.lens * TREE_HEIGHT * random(0.6, 1.3)) / away);
  }
}

export function surveyLand(film: Film, view: Viewpoint, random: Random): Survey {
  const pixels = film.width * film.height;
  const survey = {
    distances: new Float32Array(pixels).fill(Infinity),
    trees: new Uint8Array(pixels),
  };
  for (let column = 0; column < film.width; column++)
    surveyColumn(film, view, column, survey.distances);
  if (view.land.treeLine > 0) plantForest(film, view, survey, random);
  return survey;
}
