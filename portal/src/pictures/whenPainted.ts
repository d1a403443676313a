import { pictures } from './pictures';

const afterFrame = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Resolves once the pictures on screen can be seen. Work that would delay them waits for it. */
export async function whenPainted(): Promise<void> {
  // A grid asks for its pictures only once it has measured itself.
  await afterFrame();
  await pictures.whenShown();
  await afterFrame();
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  await afterFrame();
}

/** Resolves once they are also as sharp as they get. Heavy downloads wait for it. */
export async function whenSharp(): Promise<void> {
  await whenPainted();
  await pictures.whenShown('later');
}
