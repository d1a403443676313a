import { splitPath, type ExportFolder } from '@glassine/core/exporting/saving/exportFolder';
import { remembered } from '@glassine/core/lists';
import { comparableName } from '@glassine/core/rules/names';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ExportOutlets } from '../../types/exporting';
import { namedEntries, pickFolder } from '../general/pickFolder';

/** With any other type, Android adds that type's extension to the name. */
const ANY_TYPE = 'application/octet-stream';

/** An address in an Android folder cannot be worked out from a name, so each folder is listed, once. */
interface Listed {
  directory: Directory;
  /** By comparable name, since iOS stores an accent apart from its letter, and Android ignores case. */
  children: Map<string, Directory | File>;
}

const listed = (directory: Directory): Listed => ({
  directory,
  children: new Map(namedEntries(directory).map(([name, child]) => [comparableName(name), child])),
});

function enter({ directory, children }: Listed, name: string): Directory {
  const known = children.get(comparableName(name));
  return known instanceof Directory ? known : directory.createDirectory(name);
}

function exportFolder(root: Directory): ExportFolder {
  const folders = new Map([['', listed(root)]]);
  const folderAt = (path: string): Listed =>
    remembered(folders, path, () => listed(enter(...parentOf(path))));

  function parentOf(path: string): [Listed, string] {
    const [above, name] = splitPath(path);
    return [folderAt(above), name];
  }

  return {
    makeFolder: async (path) => void folderAt(path),
    async createFile(path) {
      const [{ directory, children }, name] = parentOf(path);
      const earlier = children.get(comparableName(name));
      if (earlier instanceof File) earlier.delete();
      children.delete(comparableName(name));
      const file = directory.createFile(name, ANY_TYPE);
      // Android's garbage collector can close a document's handle at any time, so none is kept there.
      const handle = Platform.OS === 'android' ? null : file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) =>
          handle ? handle.writeBytes(bytes) : file.write(bytes, { append: true }),
        close: async () => handle?.close(),
        async discard() {
          handle?.close();
          file.delete();
        },
      };
    },
    async sizeOf(path) {
      const [{ children }, name] = parentOf(path);
      const file = children.get(comparableName(name));
      return file instanceof File ? file.size : undefined;
    },
  };
}

export const exportOutlets: ExportOutlets = {
  ways: ['folder'],
  async open({ name }) {
    const picked = await pickFolder();
    // Android puts the volume before a top folder's name.
    const isItself = comparableName(picked.name.replace(/^.*:/, '')) === comparableName(name);
    return { folder: exportFolder(isItself ? picked : enter(listed(picked), name)) };
  },
};
