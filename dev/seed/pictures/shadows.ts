import type { Hour } from './hours';
import { clamp, mix, ramp } from './maths';
import type { Viewpoint } from './survey';

const COLUMNS = 170;
const ROWS = 300;

/** How much of the sun reaches the ground on this bearing, at this distance. */
export type Sunlight = (across: number, away: number) => number;

/** How narrowly a ray to the sun clears the land. Negative when it does not. */
function clearance(
  { land, x, z }: Viewpoint,
  { from }: Hour,
  across: number,
  away: number,
): number {
  const startX = x + across * away;
  const start = Math.max(0, land.height(startX, z + away, away));
  let narrowest = 0.2;
  for (let along = 0.05; along < 4 && narrowest > -0.2; along *= 1.42) {
    const further = away + from[2] * along;
    const ground = land.height(startX + from[0] * along, z + further, further);
    narrowest = Math.min(narrowest, (start + from[1] * along - ground) / along);
  }
  return narrowest;
}

/** Shadows are soft, so a coarse grid over the land in view is enough. */
export function castShadows(view: Viewpoint, hour: Hour): Sunlight {
  const { near, far, lens } = view.land;
  const depth = Math.log(far / near);
  const grid = new Float32Array((COLUMNS + 1) * (ROWS + 1)).map((_, index) => {
    const across = ((index % (COLUMNS + 1)) / COLUMNS - 0.5) / lens;
    const away = near * Math.exp((depth * Math.floor(index / (COLUMNS + 1))) / ROWS);
    return clearance(view, hour, across, away);
  });
  const along = (index: number, share: number): number =>
    mix(grid[index] as number, grid[index + 1] as number, share);

  return (across, away) => {
    const column = clamp(across * lens + 0.5) * (COLUMNS - 0.001);
    const row = clamp(Math.log(away / near) / depth) * (ROWS - 0.001);
    const index = Math.floor(row) * (COLUMNS + 1) + Math.floor(column);
    const share = column - Math.floor(column);
    return ramp(
      -0.02,
      0.06,
      mix(along(index, share), along(index + COLUMNS + 1, share), row - Math.floor(row)),
    );
  };
}
