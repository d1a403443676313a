import { createRequire } from 'node:module';
import { SCRIPT_FAMILY, traceLettering } from '@glassine/core/signatures/handwriting/tracing';
import type { Letterer } from '@glassine/core/signatures/handwriting/writing';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const SCRIPT_FILE =
  '@fontsource/mrs-saint-delafield/files/mrs-saint-delafield-latin-400-normal.woff2';

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(SCRIPT_FILE), SCRIPT_FAMILY);

/** The portal's lettering, on a canvas that runs in Node. */
export const letter: Letterer = async (order) =>
  traceLettering((width, height) => createCanvas(width, height).getContext('2d'), order);
