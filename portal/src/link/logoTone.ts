const SAMPLE_EDGE = 24;

/** Whether a logo drawn on nothing is in dark or light ink. Null if it would show on any page. */
export async function logoTone(logo: Blob): Promise<'dark' | 'light' | null> {
  const canvas = new OffscreenCanvas(SAMPLE_EDGE, SAMPLE_EDGE).getContext('2d');
  canvas?.drawImage(await createImageBitmap(logo), 0, 0, SAMPLE_EDGE, SAMPLE_EDGE);
  const pixels = canvas?.getImageData(0, 0, SAMPLE_EDGE, SAMPLE_EDGE).data ?? [];

  let [ink, light] = [0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.slice(at, at + 4);
    ink += alpha / 255;
    light += ((0.21 * red + 0.72 * green + 0.07 * blue) / 255) * (alpha / 255);
  }
  const hasOwnGround = ink > 0.75 * SAMPLE_EDGE ** 2;
  if (hasOwnGround) return null;
  return light / ink < 0.35 ? 'dark' : light / ink > 0.8 ? 'light' : null;
}
