import { cancellation } from '@glassine/core/downloads/cancelling';
import type { Saver } from '@glassine/core/downloads/saveInTurn';
import { createNamer } from '@glassine/core/rules/names';
import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { writeTemporaryFile } from './temporaryFiles';

export async function openPhotos(): Promise<Saver | null> {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly)).granted) return null;
  return async (download, watching) => {
    const { file, release } = await writeTemporaryFile(download, watching);
    await Asset.create(file.uri).finally(release);
  };
}

export async function openFiles(): Promise<Saver> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    throw error.code?.endsWith('_CANCELLED') ? cancellation() : error;
  });
  const freeName = createNamer(folder.list().map(({ name }) => name));
  return async (download, watching) => {
    const renamed = { ...download, name: freeName(download.name) };
    const { file, release } = await writeTemporaryFile(renamed, watching);
    await file.move(folder).finally(release);
  };
}
