import { FileRefused, type Saver } from '@glassine/core/downloads/saveInTurn';
import { createNamer } from '@glassine/core/rules/names';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { namesIn, pickFolder } from '../general/pickFolder';
import { writeTemporaryFile } from './temporaryFiles';

const ANDROID_11 = 30;

async function mayAddPhotos(): Promise<boolean> {
  // Any app may add there, and asking would ask to read the library.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  const writeOnly = true;
  return (await requestPermissionsAsync(writeOnly)).granted;
}

export async function openPhotos(): Promise<Saver | null> {
  if (!(await mayAddPhotos())) return null;
  return async (download, watching) => {
    const { file, release } = await writeTemporaryFile(download, watching);
    try {
      await Asset.create(file.uri);
    } catch (cause) {
      throw new FileRefused('Photos refused the file', { cause });
    } finally {
      release();
    }
  };
}

export async function openFiles(): Promise<Saver> {
  const folder = await pickFolder();
  const freeName = createNamer(namesIn(folder));
  return async (download, watching) => {
    const renamed = { ...download, name: freeName(download.name) };
    const { file, release } = await writeTemporaryFile(renamed, watching);
    await file.move(folder).finally(release);
  };
}
