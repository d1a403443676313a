import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { kitOutlets } from '../accounts/kitOutlets';
import { exportOutlets } from '../exporting/exportOutlets';

jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({}));

const isIos = Platform.OS === 'ios';
const DOWNLOADS = 'content://com.android.providers.downloads.documents/tree';
const shownNames = new Map<string, string>();
const shownName = ({ name }) => shownNames.get(name);

/** An iPhone stores an accent apart from its letter. In Android's Downloads, an address is an id. */
function addressFor(name: string) {
  const stored = isIos ? name.normalize('NFD') : `msf:${shownNames.size}`;
  shownNames.set(stored, name);
  return encodeURIComponent(stored);
}

beforeAll(() => {
  for (const method of ['createFile', 'createDirectory'] as const) {
    const create = Directory.prototype[method];
    jest.spyOn(Directory.prototype, method).mockImplementation(function (name, type) {
      return create.call(this, addressFor(name), type);
    });
  }
  jest.spyOn(Directory.prototype, 'info').mockImplementation(function () {
    return { exists: true, files: this.list().map(shownName) };
  });
});

function willPick(name: string) {
  const folder = new Directory(isIos ? Paths.document : DOWNLOADS, name);
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

const pathsIn = (folder: Directory): string[] =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? pathsIn(entry).map((path) => `${shownName(entry)}/${path}`)
        : shownName(entry),
    );

test('an export that carries on finds what it saved, and makes nothing twice', async () => {
  const disk = willPick('Exports');
  const path = 'Cérémonie/Zoë.jpg';
  const sizesFound = [];
  for (const size of [1, 2, 3]) {
    const { folder }: any = await exportOutlets.open({ name: 'Renée' } as never);
    sizesFound.push(await folder.sizeOf(path));
    const photo = await folder.createFile(path);
    await photo.write(new Uint8Array(size));
    await photo.close();
  }
  expect(sizesFound).toEqual([undefined, 1, 2]);
  expect(pathsIn(disk)).toEqual([`Renée/${path}`]);
});

test('a file saved twice gets a name of its own', async () => {
  const disk = willPick('Safe');
  for (const byte of [1, 2]) await kitOutlets.save('Zoë.pdf', Uint8Array.of(byte));
  expect(pathsIn(disk).sort()).toEqual(['Zoë (2).pdf', 'Zoë.pdf']);
});
