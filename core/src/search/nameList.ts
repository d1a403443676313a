// A list of file names, as pasted from a catalogue, a spreadsheet or a client's email. A one-line
// field turns line breaks into spaces, so where a name ends is found by trying the longest first.
import { cameraNameOf, isFile, type FileItem, type Item } from '../library/item';
import { cameraStemOf, fold, foldedStem } from '../library/nameKeys';
import { remembered } from '../lists';
import { splitName } from '../rules/splitName';

const MOST_WORDS_IN_NAME = 12;
const FILLER = /^(and|und|et|y|\d{1,2}[.)]|[^\p{L}\p{N}]+)$/iu;
/** After a frame's number or an extension. */
const NAME_END = /(\d{3}|[a-z][_-]?\d{1,2}|\.[a-z]\w{1,3})\W{0,3}$/i;
const FRAME_NUMBER = /\d{3,}$/;

/** The same whatever joins its letters and digits. */
const keyOf = (text: string): string =>
  fold(text)
    .match(/[\p{L}\p{M}]+|\p{N}+/gu)
    ?.join(' ') ?? '';

const stemKeyOf = (name: string): string => keyOf(splitName(name.replace(/["'”’).]{1,3}$/, ''))[0]);

const keysByFile = new WeakMap<FileItem, string[]>();

/** A file answers to its name, the camera's, and the number that either ends in. */
const keysOf = (file: FileItem): string[] =>
  remembered(keysByFile, file, () => {
    const stems = [...new Set([file.name, cameraNameOf(file)])].map(stemKeyOf);
    const numbers = stems.flatMap((stem) => FRAME_NUMBER.exec(stem) ?? []);
    return [...new Set([...stems, ...numbers])];
  });

/** The last three Latin letters or digits, as one number. All of a name's keys share it. */
function endingOf(folded: string): number {
  let ending = 0;
  for (let at = folded.length - 1; at >= 0 && ending < 0x10000; at--) {
    const code = folded.charCodeAt(at);
    if ((code >= 0x30 && code <= 0x39) || (code >= 0x61 && code <= 0x7a))
      ending = (ending << 8) | code;
  }
  return ending;
}

/** Quick to work out for every file, and they leave only a few whose keys are needed. */
export interface Endings {
  item: Item;
  ending: number;
  cameraEnding: number;
}

export function endingsOf(item: Item): Endings {
  const ending = endingOf(foldedStem(item.name));
  const isRenamed = isFile(item) && cameraNameOf(item) !== item.name;
  return { item, ending, cameraEnding: isRenamed ? endingOf(cameraStemOf(item)) : ending };
}

export interface NameList {
  /** In the order of the list. */
  files: FileItem[];
  found: number;
  missing: string[];
}

/** Each way of reading a name from this word on, longest first. */
const readingsAt = (words: string[], at: number): string[] =>
  words
    .slice(at, at + MOST_WORDS_IN_NAME)
    .map((_, last, run) => run.slice(0, last + 1).join(' '))
    .reverse();

function finderOf(items: readonly Endings[], readings: string[]): (name: string) => FileItem[] {
  const wanted = new Map<string, FileItem[]>();
  for (const name of readings) wanted.set(keyOf(name), []).set(stemKeyOf(name), []);
  wanted.delete('');
  const endings = new Set([...wanted.keys()].map(endingOf));
  for (const { item, ending, cameraEnding } of items) {
    if (!(endings.has(ending) || endings.has(cameraEnding)) || !isFile(item)) continue;
    for (const key of keysOf(item)) wanted.get(key)?.push(item);
  }
  return (name) => {
    const key = keyOf(name);
    const withoutExtension = wanted.get(key) ?? [];
    if (withoutExtension.length > 0) return withoutExtension;
    // A JPEG's name finds its RAW only when the JPEG is not there.
    const ofAnyType = wanted.get(stemKeyOf(name)) ?? [];
    const exact = ofAnyType.filter((file) => keyOf(file.name) === key);
    return exact.length > 0 ? exact : ofAnyType;
  };
}

/** Whether several of these words end as file names do. */
export const looksLikeList = (words: string[]): boolean =>
  words.filter((word) => NAME_END.test(word)).length > 1;

/** Null unless the text names several files. */
export function findNameList(items: readonly Endings[], text: string): NameList | null {
  const words = (text.match(/[^\s,;]+/g) ?? []).map((word) => word.replace(/^.*[\\/]/, ''));
  if (words.length < 2) return null;
  const readings = words.map((_, at) => readingsAt(words, at));
  const filesNamed = finderOf(items, readings.flat());
  const found: FileItem[][] = [];
  const missing: string[] = [];
  let isInMissingName = false;

  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const name = readings[at]?.find((reading) => filesNamed(reading).length > 0);
    at += name?.split(' ').length ?? 1;
    const isMissing = !name && !FILLER.test(word);
    if (name) found.push(filesNamed(name));
    if (isMissing) missing.push(isInMissingName ? `${missing.pop()} ${word}` : word);
    isInMissingName = isMissing && !NAME_END.test(word);
  }
  if (found.length < 2 && !looksLikeList(words)) return null;
  return { files: [...new Set(found.flat())], found: found.length, missing };
}
