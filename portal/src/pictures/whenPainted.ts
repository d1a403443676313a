import { pictures } from './pictures';

const afterFrame = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

async function untilFadedIn(image: HTMLImageElement): Promise<void> {
  await image.decode();
  await Promise.all(image.getAnimations().map(({ finished }) => finished));
}

/** Shared by all who ask before the pictures are in, or each would have every image decoded. */
let painting: Promise<void> | undefined;

async function untilPainted(): Promise<void> {
  // A grid asks for its pictures only once it has measured itself.
  await afterFrame();
  await pictures.whenShown();
  painting = undefined;
  await afterFrame();
  await Promise.allSettled([...document.images].map(untilFadedIn));
  await afterFrame();
}

/** Resolves once the pictures on screen can be seen. Work that would delay them waits for it. */
export const whenPainted = (): Promise<void> => (painting ??= untilPainted());

/** Resolves once they are also as sharp as they get. Heavy downloads wait for it. */
export async function whenSharp(): Promise<void> {
  await whenPainted();
  await pictures.whenShown('later');
}
