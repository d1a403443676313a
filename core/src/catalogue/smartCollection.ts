// A `.lrsmcol` file: the Lua table that Lightroom Classic's Import Smart Collection Settings reads.
import { NIL, v5 } from 'uuid';
import { textToBytes } from '../bytes';
import { catalogueNamesOf, studioOf, type FileItem } from '../library/item';
import type { Tree } from '../library/library';
import { splitName } from '../rules/splitName';
import { wordsOf } from './nameLists';
import { countNamesakes, shootOf, shotAt } from './namesakes';

type Rule =
  | { criteria: 'filename' | 'captureTime'; operation: 'beginsWith' | 'all' | '=='; value: string }
  | { combine: 'union' | 'intersect'; rules: Rule[] };

/** Lightroom runs the file, so whatever could end a string is written as its decimal code. */
function luaString(text: string): string {
  const asCode = (letter: string): string => `\\${String(letter.charCodeAt(0)).padStart(3, '0')}`;
  return `"${text.replace(/["\\]|[^ -\uffff]/g, asCode)}"`;
}

const luaTable = (entries: string[]): string =>
  `{\n${entries.map((entry) => `\t${entry.replaceAll('\n', '\n\t')},\n`).join('')}}`;

const luaFields = (fields: Record<string, string>): string[] =>
  Object.entries(fields).map(([name, value]) => `${name} = ${luaString(value)}`);

const luaRule = (rule: Rule): string =>
  luaTable(
    'rules' in rule
      ? [...rule.rules.map(luaRule), ...luaFields({ combine: rule.combine })]
      : luaFields({ ...rule, value2: '' }),
  );

/** Lightroom has no "file name is", so a name is held at its start and by its extension's dot. */
function ruleFor(pick: FileItem, name: string, namesRepeat: boolean): Rule {
  const stem = `${splitName(name)[0]}.`;
  const [first = '', ...others] = wordsOf(stem);
  const rules: Rule[] = [
    {
      criteria: 'filename',
      operation: stem.startsWith(first) ? 'beginsWith' : 'all',
      value: first,
    },
  ];
  if (others.length > 0)
    rules.push({ criteria: 'filename', operation: 'all', value: others.join(' ') });
  // Lightroom's own dialog offers only the day, so the second is asked for only where it is needed.
  const time = namesRepeat || first !== stem ? shotAt(pick) : shotAt(pick)?.slice(0, 10);
  if (time) rules.push({ criteria: 'captureTime', operation: '==', value: time });
  return { combine: 'intersect', rules };
}

/** The catalogue also holds the frames that were never uploaded, so a second camera is enough. */
function mayRepeatNames(tree: Tree, picks: readonly FileItem[]): boolean {
  const cameras = shootOf(tree, picks).flatMap((file) => studioOf(file).camera ?? []);
  const bodies = new Set(cameras.map(({ model, serial }) => `${model} ${serial}`));
  return bodies.size > 1 || countNamesakes(tree, picks) > 0;
}

export function smartCollection(tree: Tree, title: string, picks: readonly FileItem[]): string {
  const namesRepeat = mayRepeatNames(tree, picks);
  const rulesFor = (pick: FileItem): Rule[] =>
    catalogueNamesOf(pick).map((name) => ruleFor(pick, name, namesRepeat));
  const rules = luaRule({ combine: 'union', rules: picks.flatMap(rulesFor) });
  const id = v5(textToBytes(title + rules), NIL).toUpperCase();
  const heading = luaFields({ id, internalName: title, title, type: 'LibrarySmartCollection' });
  return `s = ${luaTable([...heading, `value = ${rules}`, 'version = 0'])}\n`;
}
