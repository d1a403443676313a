import type { LogoTone } from './formats';

/** Whether a logo drawn on nothing is in dark or light ink. Undefined if it shows on any page. */
export function logoTone(rgba: Uint8Array): LogoTone | undefined {
  let [ink, light, coloured] = [0, 0, 0];
  for (let at = 0; at < rgba.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgba.subarray(at, at + 4);
    ink += alpha / 255;
    light += ((0.21 * red + 0.72 * green + 0.07 * blue) / 255) * (alpha / 255);
    if (Math.max(red, green, blue) - Math.min(red, green, blue) > 24) coloured += alpha / 255;
  }
  const hasOwnGround = ink > 0.75 * (rgba.length / 4);
  if (hasOwnGround) return undefined;
  const hasColour = coloured / ink > 0.01;
  if (light / ink < 0.35) return hasColour ? 'dark' : 'black';
  if (light / ink > 0.8) return hasColour ? 'light' : 'white';
  return undefined;
}
