import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { kitOutlets } from './kitOutlets';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const pdf = Uint8Array.of(37, 80, 68, 70);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares the kit from a file that it then removes', async () => {
  await kitOutlets.share?.('Kit.pdf', pdf);
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([...shared.bytesSync()]).toEqual([...pdf]);
  jest.runOnlyPendingTimers();
  expect(shared.exists).toBe(false);
});

test('a second kit is saved beside the first', async () => {
  const folder = new Directory(Paths.document, 'Safe');
  folder.create();
  new File(folder, 'Kit.pdf').write('older');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  await kitOutlets.save?.('Kit.pdf', pdf);
  const textOf = (name: string) => new File(folder, name).textSync();
  expect([textOf('Kit.pdf'), textOf('Kit (2).pdf')]).toEqual(['older', '%PDF']);
});

test('closing the folder picker or the print sheet is no error, but a failure is', async () => {
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync');
  pick.mockRejectedValueOnce({ code: 'ERR_FILE_PICKING_CANCELLED' });
  await expect(kitOutlets.save?.('Kit.pdf', pdf)).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(kitOutlets.print?.('Kit.pdf', pdf)).resolves.toBeUndefined();

  pick.mockRejectedValueOnce(new Error('No space'));
  await expect(kitOutlets.save?.('Kit.pdf', pdf)).rejects.toThrow('No space');
});
