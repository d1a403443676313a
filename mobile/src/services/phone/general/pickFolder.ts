import { cancellation } from '@glassine/core/cancelling';
import { Directory, type File } from 'expo-file-system';

export const pickFolder = (): Promise<Directory> =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    throw error.code?.endsWith('_CANCELLED') ? cancellation() : error;
  });

/** Outside Android's own storage, as in Downloads or a cloud drive, an address ends in an id. */
const HIDES_NAMES = /^content:\/\/(?!com\.android\.externalstorage\.)/;

/** What a picked folder holds, under the names that a person sees. */
export function namedEntries(directory: Directory): [name: string, entry: Directory | File][] {
  const entries = directory.list();
  const names = HIDES_NAMES.test(directory.uri) ? directory.info().files : undefined;
  return entries.map((entry, index) => [
    (names?.length === entries.length && names[index]) || entry.name,
    entry,
  ]);
}

export const namesIn = (directory: Directory): string[] =>
  namedEntries(directory).map(([name]) => name);
