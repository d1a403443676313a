import { expect, test } from 'vitest';
import { namesOf, testFile, testFolder, treeOf } from '../../../../dev/testing/libraryItems';
import { primitives } from '../../../../dev/testing/primitives';
import { blankSource } from '../../../../dev/testing/uploadsQueue';
import type { Item } from '../../library/item';
import { GB } from '../../rules/sizes';
import { emptyFoldersIn } from '../../team/copyPlan';
import { isSystemFile, type SourceFile } from './source';
import { destinationsIn, findSameNameAndSize, findTooDeep, nameEntries } from './placeFiles';
import { sortByLimits } from './limits';
import { matchSources as matchLacking, withoutRepeats } from './pickedAgain';
import { timeLeft, type Tally } from '../queue/snapshot';
import { newUpload, type Upload } from '../queue/upload';

function picked(path: string, facts: Partial<SourceFile> = {}): SourceFile {
  const folders = path.split('/');
  return { ...blankSource(folders.pop()!), folders, ...facts };
}

const queued = (source: SourceFile, state: Partial<Upload> = {}): Upload => ({
  ...newUpload(primitives, 'batch', { source, name: source.name, folderId: null }),
  ...state,
});

const matchSources = (uploads: Upload[], files: SourceFile[]) =>
  new Map(
    matchLacking(uploads, files, ({ cause }) => cause === 'lost').map(({ upload, file }) => [
      upload.id,
      file,
    ]),
  );

const libraryOf = (...items: Item[]) => treeOf(items);

function goingWith(library: ReturnType<typeof libraryOf>, files: SourceFile[], upload: Upload) {
  const { ofUpload, ofFile } = destinationsIn(library, null);
  return files.filter((file) => ofFile(file) === ofUpload(upload));
}

test.each([
  ['.DS_Store', true],
  ['Day 1/._IMG_1.jpg', true],
  ['Day 1/THUMBS.DB', true],
  ['Day 1/.git/config', true],
  ['Day 1/__MACOSX/a.jpg', true],
  ['Day 1/IMG_1.jpg', false],
  ['.htaccess', false],
  ['.private/IMG_1.jpg', false],
])('%s is a system file: %s', (path, expected) =>
  expect(isSystemFile(picked(path))).toBe(expected),
);

test('a tree is too deep when it would pass ten levels from where it lands', () => {
  const top = testFolder('Shoots');
  const files = [picked(`${'a/'.repeat(9)}fits.jpg`), picked(`${'a/'.repeat(10)}deep.jpg`)];
  expect(findTooDeep(libraryOf(top), null, files)).toEqual([]);
  expect(namesOf(findTooDeep(libraryOf(top), top.id, files))).toEqual(['deep.jpg']);
});

test('a file may be a duplicate only with the same folder, name and size', () => {
  const day = testFolder('Day 1');
  const record = { name: 'Café (2).jpg', originalName: 'Café.jpg', capturedAt: 'noon' };
  const library = libraryOf(day, testFile(record.name, { parentId: day.id, record }));
  const same = picked('day 1/CAFE\u0301.JPG');
  const others = [
    picked('Day 1/Café.jpg', { size: 7 }),
    picked('Day 2/Café.jpg'),
    picked('Café.jpg'),
  ];
  const alike = findSameNameAndSize(library, null, [same, ...others]);
  expect([...alike]).toEqual([[same, library.children(day.id)]]);
});

test('a file goes where an upload does only in the same folder, and a deleted one is not the root', () => {
  const day = testFolder('Day 1');
  const upload = newUpload(primitives, 'batch', {
    source: picked('a.jpg'),
    name: 'a.jpg',
    folderId: day.id,
  });
  const file = picked('day 1/A.jpg');
  const files = [file, picked('a.jpg')];
  expect(goingWith(libraryOf(day), files, upload)).toEqual([file]);
  expect(goingWith(libraryOf(), files, upload)).toEqual([]);
});

test('a copy for another workspace lists its empty folders', () => {
  const shoot = testFolder('Shoot');
  const inside = [
    testFolder('Selects', { parentId: shoot.id }),
    testFile('a.jpg', { parentId: shoot.id }),
  ];
  expect(emptyFoldersIn(libraryOf(shoot, ...inside), [shoot])).toEqual([['Shoot', 'Selects']]);
});

test('names avoid the folder, the queue and each other', () => {
  const files = ['a.jpg', 'A.jpg', 'x/y.jpg'].map((name) => blankSource(name));
  const entries = nameEntries(libraryOf(testFile('a.jpg')), null, files, [
    queued(picked('a (2).jpg')),
  ]);
  expect(namesOf(entries)).toEqual(['a (3).jpg', 'A (4).jpg', 'x-y.jpg']);
});

test('a tree is placed as far as its folders exist, and a folder yet to be made has names in it too', () => {
  const day = testFolder('Day 1');
  const waiting = queued(picked('Day 1/Drone/a.jpg'), { newFolders: ['Day 1', 'Drone'] });
  const files = ['day 1/a.jpg', 'Day 1/drone/a.jpg', 'Day 2 /a.jpg'].map((path) => picked(path));
  const entries = nameEntries(libraryOf(day), null, files, [waiting]);
  expect(entries.map(({ source, ...entry }) => entry)).toEqual([
    { folderId: day.id, name: 'a.jpg' },
    { folderId: day.id, newFolders: ['drone'], name: 'a (2).jpg' },
    { folderId: null, newFolders: ['Day 2'], name: 'a.jpg' },
  ]);
  expect(goingWith(libraryOf(day), files, waiting)).toEqual([files[1]]);
});

test('a sender who picks a folder again repeats only what was cancelled or is new', () => {
  const files = ['A/1.jpg', 'A/2.jpg', 'A/3.jpg', 'B/1.jpg'].map((path) => picked(path));
  const uploads = (['done', 'waiting', 'cancelled'] as const).map((status, index) =>
    queued(files[index]!, { status }),
  );
  expect(withoutRepeats(uploads, files)).toEqual(files.slice(2));
});

test('limits are decimal and inclusive, and count the files ahead', () => {
  const files = [2 * GB, 2 * GB + 1, 2 * GB, GB].map((size) => ({ size }));
  expect(sortByLimits({ plan: 'free', storageUsed: 2 * GB }, files)).toEqual({
    fitting: [files[0], files[3]],
    tooLarge: [files[1]],
    noRoom: [files[2]],
  });
});

test('files picked again go to their own uploads, and a doubtful one goes to none', () => {
  const lost = { status: 'blocked', cause: 'lost' } as const;
  const [firstCamera, secondCamera] = [picked('A/1.jpg'), picked('B/1.jpg', { modifiedAt: 5 })];
  const uploads = [queued(firstCamera, { status: 'done' }), queued(secondCamera, lost)];
  expect([...matchSources(uploads, [firstCamera, secondCamera])]).toEqual([
    [uploads[1]!.id, secondCamera],
  ]);
  expect(matchSources(uploads, [firstCamera]).size).toBe(0);

  const edits = [6, 7].map((modifiedAt) => picked('1.jpg', { modifiedAt }));
  expect([...matchSources(uploads, [edits[0]!]).values()]).toEqual([edits[0]]);
  expect(matchSources(uploads, edits).size).toBe(0);
});

test('look-alikes in different folders are told apart, whatever order they come in', () => {
  const twins = [picked('Shoot/A/1.jpg'), picked('Shoot/B/1.jpg')];
  const uploads = twins.map((twin) => queued(twin, { status: 'blocked', cause: 'lost' }));
  const matches = matchSources(uploads, [...twins].reverse());
  expect(uploads.map(({ id }) => matches.get(id))).toEqual(twins);
  expect(matchSources(uploads, [picked('1.jpg')]).size).toBe(0);
});

test.each([
  [1, '5 s'],
  [41, '45 s'],
  [58, '1 min'],
  [300, '5 min'],
  [3590, '1 h'],
  [7900, '2 h 10 min'],
])('%i seconds left reads "%s"', (totalBytes, words) => {
  expect(timeLeft({ sentBytes: 0, totalBytes } as Tally, 1)).toBe(words);
});
