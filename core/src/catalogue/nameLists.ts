// Picks as text to paste into a catalogue.
// docs/developing/delivery.md says what each form was checked against.
import { splitName } from '../rules/splitName';

/** Lightroom splits what it is given at spaces and commas, and takes "+" and "!" for operators. */
export const wordsOf = (text: string): string[] => text.match(/[^\s,+!]+/g) ?? [];

/** A camera's counter has a fixed width, so no other frame's number begins with it. */
const AFTER_COUNTER = /(\d{4})\.$/;

/**
 * The one word to look for a photo by, since a second would mean "or". With no extension, a JPEG
 * finds its RAW. The dot keeps "Berg-1." from finding Berg-10.
 */
export function searchWordOf(cameraName: string): string {
  const words = wordsOf(`${splitName(cameraName)[0]}.`.replace(AFTER_COUNTER, '$1')).reverse();
  const numbered = words.find((word) => /\d{3}/.test(word) && !isDate(word));
  return numbered ?? words.find((word) => word !== '.') ?? cameraName;
}

const isDate = (word: string): boolean => /^(19|20)\d\d(\D?\d\d){0,2}$/.test(word);

const listOf = (entries: string[], separator: string): string =>
  [...new Set(entries)].join(separator);

export const NAME_LISTS = {
  lightroom: (cameraNames: string[]): string => listOf(cameraNames.map(searchWordOf), ', '),
  /** It compares whole names, and has a box for ignoring the extension. */
  captureOne: (cameraNames: string[]): string => listOf(cameraNames, '\n'),
  photoMechanic: (cameraNames: string[]): string => listOf(cameraNames.map(searchWordOf), ' '),
  photoMechanicPlus: (cameraNames: string[]): string =>
    listOf(
      cameraNames.map((name) => JSON.stringify(searchWordOf(name))),
      ' OR ',
    ),
};

export type Catalogue = keyof typeof NAME_LISTS;
