import type { Box } from '@glassine/core/signatures/formats/fields';

const percent = (fraction: number): string => `${fraction * 100}%`;

/** Puts an element over a box on its page, at any zoom. */
export function boxStyle({ x, y, width, height }: Box): Record<string, string> {
  return { left: percent(x), top: percent(y), width: percent(width), height: percent(height) };
}
