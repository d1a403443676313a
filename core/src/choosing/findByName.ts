import { fold } from '../library/nameKeys';

const bare = (text: string): string => fold(text).replace(/[\s_.-]/g, '');

/** Case, accents and separators make no difference, so "dsc 4102" finds DSC_4102.jpg. */
export function findByName<File extends { name: string }>(files: File[], typed: string): File[] {
  const wanted = bare(typed);
  return files.filter(({ name }) => bare(name).includes(wanted));
}
