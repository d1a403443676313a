interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

const MARGIN = 8;
const GAP = 4;

/** Puts a menu under its anchor, or above it when only that fits, and always inside the window. */
export function placeMenu(anchor: Box, menu: Size, window: Size): { left: number; top: number } {
  const end = anchor.x + anchor.width;
  const opensLeftwards = anchor.width > 0 && end > window.width / 2;
  const left = opensLeftwards ? end - menu.width : anchor.x;
  const below = anchor.y + anchor.height + GAP;
  const fitsBelow = below + menu.height + MARGIN <= window.height;
  return {
    left: Math.max(MARGIN, Math.min(left, window.width - menu.width - MARGIN)),
    top: Math.max(MARGIN, fitsBelow ? below : anchor.y - menu.height - GAP),
  };
}
