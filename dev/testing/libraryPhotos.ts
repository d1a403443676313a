import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { drawPhoto, sharpPreviews } from './pictures';
import type { TestFile } from './uploads';

/** Drawn photos with their previews, named from `IMG_<first>.jpg` on. */
export function testPhotos(count: number, first = 1): Promise<TestFile[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const name = `IMG_${first + index}.jpg`;
      const bytes = await drawPhoto(first + index, undefined, { grain: 0.12 });
      const { facts, pictures } = await sharpPreviews.make(
        sourceFromBytes(name, 'image/jpeg', bytes),
      );
      return { name, bytes, record: facts, ...pictures };
    }),
  );
}
