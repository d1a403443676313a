import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { catalogueNamesOf } from '../library/item';
import { findOriginals } from './findOriginals';
import { NAME_LISTS } from './nameLists';
import { countNamesakes } from './namesakes';
import { smartCollection } from './smartCollection';

const [shoot, lastYear] = [testFolder('Wedding'), testFolder('Last year')];
const second = testFolder('Second camera', { parentId: shoot.id });
const at = (time?: string, day = '2027-01-04') => time && `${day}T${time}:00.25+01:00`;
const photo = (name: string, time?: string, { id } = shoot, studio = undefined) =>
  testFile(name, { parentId: id, studio, record: { name, capturedAt: at(time) } });
const exported = (name: string, from: string, isFormer?: boolean, time = '09:00') =>
  photo(name, time, shoot, { exportedFrom: { name: from, isFormer } });
const libraryOf = (...files) => treeOf([shoot, lastYear, second, ...files]);

describe('a list of names', () => {
  const names = ['DSC_4101.NEF', 'DSC_4101.jpg', 'Berg-1.jpg', '2027.01.04 Berg 0042 copy.jpg'];

  test('has one word for each photo, or whole names for Capture One', () => {
    expect(NAME_LISTS.lightroom(names)).toBe('DSC_4101, Berg-1., 0042');
    expect(NAME_LISTS.lightroom(['2027 Berg 7.jpg', 'Berg 2001.jpg'])).toBe('7., 2001');
    expect(NAME_LISTS.photoMechanic(names)).toBe('DSC_4101 Berg-1. 0042');
    expect(NAME_LISTS.photoMechanicPlus(names)).toBe('"DSC_4101" OR "Berg-1." OR "0042"');
    expect(NAME_LISTS.captureOne(names).split('\n')).toEqual(names);
  });

  test('gives the RAW of a photo that was renamed on export, and both names if that is unsure', () => {
    const picks = [
      exported('0001.jpg', 'DSC_4101.NEF'),
      exported('Berg-2.jpg', 'DSC_4102.NEF', true),
      exported('DSC_4103.jpg', 'DSC_4103.NEF', true),
    ];
    const listed = picks.flatMap(catalogueNamesOf);
    expect(listed).toEqual(['DSC_4101.NEF', 'DSC_4102.NEF', 'Berg-2.jpg', 'DSC_4103.NEF']);
    const raws = [photo('DSC_4101.NEF', '09:00'), photo('DSC_0001.NEF', '08:00')];
    expect(countNamesakes(libraryOf(...picks, ...raws), picks)).toBe(0);
    const otherCamera = exported('0400.jpg', 'DSC_4101.NEF', false, '15:00');
    expect(countNamesakes(libraryOf(...picks, otherCamera), picks)).toBe(1);
  });

  test.each([
    ['a longer number', 'Berg-1.jpg', photo('Berg-10.jpg', '10:00'), 0, 0],
    ['a second camera’s', 'DSC_1.jpg', photo('dsc_1.jpg', '10:00', second), 1, 1],
    ['a word in common', 'Berg 1.jpg', photo('Berg 2.jpg', '10:00'), 0, 0],
    ['a number that ends alike', 'Berg 1.jpg', photo('Berg 21.jpg', '10:00'), 1, 0],
    ['its own RAW', 'DSC_1.jpg', photo('DSC_1.NEF', '09:00'), 0, 0],
    ['another shoot’s', 'DSC_1.jpg', photo('DSC_1.jpg', '10:00', lastYear), 0, 0],
    ['the next frame', 'DSC_1.jpg', photo('DSC_2.jpg', '10:00'), 0, 0],
  ])('and %s, beside %s', (_what, name, other, inLightroom, inCaptureOne) => {
    const pick = photo(name, '09:00');
    expect(countNamesakes(libraryOf(pick, other), [pick])).toBe(inLightroom);
    expect(countNamesakes(libraryOf(pick, other), [pick], 'captureOne')).toBe(inCaptureOne);
  });
});

/** Reads tables, strings and numbers as Lua does, and fails on anything else, such as a call. */
function readLua(source: string) {
  const tokens = source.match(/"(?:[^"\\\n\r]|\\\d{3})*"|\w+|\S/g).reverse();
  const take = (wanted) => expect(tokens.pop()).toBe(wanted);
  function value() {
    const token = tokens.pop();
    if (/^\d+$/.test(token)) return Number(token);
    if (/^".*"$/s.test(token))
      return token.slice(1, -1).replace(/\\(\d{3})/g, (_, code) => String.fromCharCode(code));
    expect(token).toBe('{');
    const table = [];
    while (tokens.at(-1) !== '}') {
      const key = tokens.at(-2) === '=' ? tokens.splice(-2)[1] : table.length;
      table[key] = value();
      take(',');
    }
    take('}');
    return table;
  }
  take('s');
  take('=');
  const table = value();
  expect(tokens).toEqual([]);
  return table;
}

/** Lightroom's rules at their loosest: any word of a name may be the one that begins so. */
function finds(rule, file): boolean {
  if (rule.combine)
    return rule[rule.combine === 'union' ? 'some' : 'every']((one) => finds(one, file));
  if (rule.criteria === 'captureTime') return Boolean(file.time?.startsWith(rule.value));
  const [name, value] = [file.name.toLowerCase(), rule.value.toLowerCase()];
  if (rule.operation === 'all') return value.split(/[ ,]/).every((word) => name.includes(word));
  return value.split(/[ ,]/).some((word) => ` ${name}`.includes(` ${word}`));
}

describe('a smart collection', () => {
  const found = (picks, catalogue, others = []) => {
    const { value } = readLua(smartCollection(libraryOf(...picks, ...others), 'Picks', picks));
    return catalogue.map(([name, time]) => finds(value, { name, time }));
  };

  test.each([
    ['a longer number', 'Berg-1', 'Berg-10.NEF', at('09:00')],
    ['a longer beginning', 'Berg-1', 'Lindberg-1.NEF', at('09:00')],
    ['a word in common', 'Berg 1', 'Berg 2.NEF', at('09:00')],
    ['a number that ends alike', 'Berg 1', 'Berg 21.NEF', at('09:05')],
    ['words that are operators', '!Anna + Jo, 1', '!Anna + Jo, 11.NEF', at('09:05')],
    ['another shoot’s frame', 'DSC_0001', 'DSC_0001.NEF', at('09:00', '2026-06-01')],
  ])('finds a pick’s RAW, and not %s', (_what, stem, ...other) => {
    const catalogue = [[`${stem}.NEF`, at('09:00')], other];
    expect(found([photo(`${stem}.jpg`, '09:00')], catalogue)).toEqual([true, false]);
  });

  test('passes over a second camera’s frame of the same name, uploaded or not', () => {
    const catalogue = ['09:00', '15:00'].map((time) => ['DSC_1.NEF', at(time)]);
    const pick = photo('DSC_1.jpg', '09:00', shoot, { camera: { serial: '1' } });
    const other = photo('DSC_7.jpg', '15:30', second, { camera: { serial: '2' } });
    expect(found([pick], catalogue, [other])).toEqual([true, false]);
    expect(found([pick], catalogue, [photo('DSC_1.jpg', '15:00', second)])).toEqual([true, false]);
  });

  test('finds a renamed photo by its camera’s name, and an undated one by name alone', () => {
    const picks = [
      photo('Kiss.jpg', '09:00', shoot, { cameraName: 'DSC_1.jpg' }),
      photo('scan.jpg'),
    ];
    const catalogue = [['DSC_1.NEF', at('09:00')], ['scan.tif'], ['Kiss.jpg', at('09:00')]];
    expect(found(picks, catalogue)).toEqual([true, true, false]);
  });

  test('finds the RAW of a photo that was renamed on export, or in the catalogue', () => {
    const catalogue = ['DSC_1.NEF', 'Kiss.NEF'].map((name) => [name, at('09:00')]);
    expect(found([exported('Kiss.jpg', 'DSC_1.NEF')], catalogue)).toEqual([true, false]);
    expect(found([exported('Kiss.jpg', 'DSC_1.NEF', true)], catalogue)).toEqual([true, true]);
  });

  test('keeps any title or name as text', () => {
    const unit = fc.constantFrom(...'"\\\n\r\0\t]-,}1é请\u2028', '😀', '",os.exit(),"');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const pick = photo(`a${text}.jpg`, '09:00');
        const read = readLua(smartCollection(libraryOf(pick), text, [pick]));
        expect([read.title, read.type, read.version]).toEqual([text, 'LibrarySmartCollection', 0]);
        expect(finds(read.value, { name: pick.name, time: at('09:00') })).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('the originals of a pick', () => {
  async function find(pick, disk: Record<string, string>) {
    const files = Object.keys(disk).map((path) => ({
      path,
      name: path.split('/').at(-1),
      folders: path.split('/').slice(0, -1),
    }));
    const [match] = await findOriginals(
      [pick],
      files,
      async ({ path }) => at(disk[path]) || undefined,
    );
    return match.files.map(({ path }) => (match.isDoubtful ? `${path}?` : path));
  }

  test('are found by the name that it was exported from', async () => {
    const disk = { 'Kiss.jpg': '09:00', 'RAW/DSC_1.NEF': '09:00', 'RAW/DSC_2.NEF': '09:00' };
    expect(await find(exported('Kiss.jpg', 'DSC_1.NEF'), disk)).toEqual(['RAW/DSC_1.NEF']);
  });

  test('come with the sidecars of each program, and no cache or neighbour', async () => {
    const own = [
      'É.1.NEF',
      'é.1.JPG',
      'É.1.xmp',
      'É.1.NEF.dop',
      'CaptureOne/Settings166/É.1.NEF.cos',
    ]
      // As a Mac spells them.
      .map((path) => path.normalize('NFD'));
    const others = ['É.10.NEF', 'É.10.xmp', 'É.xmp', 'CaptureOne/Cache/Proxies/É.1.NEF.cop'];
    const disk = Object.fromEntries([...own, ...others].map((path) => [path, '09:00']));
    expect(await find(photo('é.1.jpg', '09:00'), disk)).toEqual(own);
  });

  test.each([
    ['the right camera’s', { 'A/a.NEF': '15:00', 'A/a.xmp': '', 'B/a.NEF': '09:00' }, ['B/a.NEF']],
    ['the RAW, not its export', { 'a.jpg': '09:00', 'RAW/a.CR3': '09:00' }, ['RAW/a.CR3']],
    ['not an earlier copy', { 'Picks/a.NEF': '09:00', 'a.NEF': '09:00' }, ['a.NEF']],
    ['a JPEG where there is no RAW', { 'a.jpg': '09:00' }, ['a.jpg']],
    ['one whose time cannot be read', { 'a.NEF': '' }, ['a.NEF']],
    ['in doubt if taken at another time', { 'a.NEF': '10:00' }, ['a.NEF?']],
    ['none for a lone sidecar', { 'a.xmp': '' }, []],
  ])('are %s', async (_what, disk, expected) => {
    expect(await find(photo('a.jpg', '09:00'), disk)).toEqual(expected);
  });

  test('are found from an export’s longer name only if the times agree', async () => {
    const pick = photo('DSC_1-Edit-2.jpg', '09:00');
    expect(await find(pick, { 'DSC_1.NEF': '09:00' })).toEqual(['DSC_1.NEF']);
    expect(await find(pick, { 'DSC_1.NEF': '09:01' })).toEqual([]);
  });
});
