import { remembered } from '../lists';
import { splitName } from '../rules/splitName';
import { cameraNameOf, type FileItem, type Item } from './item';

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible marks. */
const ORNAMENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|\p{Cf}|\p{Variation_Selector}/gu;

/** What Unicode does not decompose, yet people type plainly. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

const NUMBER_WIDTH = 20;

/** Without case or accents. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ORNAMENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter);
}

/** The same for a RAW file and the JPEG exported from it. */
export const foldedStem = (name: string): string => fold(splitName(name)[0]);

export const cameraStemOf = (file: FileItem): string => foldedStem(cameraNameOf(file));

/** Orders IMG_2 before IMG_10 by plain comparison. `Intl.Collator` is far too slow on Hermes. */
export const orderKey = (folded: string): string =>
  folded
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
    // An extension's dot sorts before everything, so "a.jpg" comes before "a (2).jpg".
    .replace(/\.(?=[^.]*$)/, '\u0001');

export interface NameKeys {
  folded: string;
  order: string;
}

const keysByItem = new WeakMap<Item, NameKeys>();

export function nameKeys(item: Item): NameKeys {
  return remembered(keysByItem, item, () => {
    const folded = fold(item.name);
    return { folded, order: orderKey(folded) };
  });
}
