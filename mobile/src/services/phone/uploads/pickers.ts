import { pickedFolder, type Picked } from '@glassine/core/uploads/picking/source';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';
import { namedEntries } from '../general/pickFolder';
import { copyDocument, keepCopy, openSource } from './sources';

const FIRST_ANDROID_TO_BLANK = 29;
const MOST_COPIED_SHARE_OF_FREE_SPACE = 1 / 4;

/** Without this permission, Android blanks the position in each photo that it hands over. */
async function askForUntouchedFiles(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_TO_BLANK) return true;
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return answer === 'granted';
}

/** Android's photo picker blanks positions whatever is allowed, and may give a number for a name. */
async function androidPhotos(): Promise<Picked | 'denied'> {
  if (!(await askForUntouchedFiles())) return 'denied';
  // The picker's own copying would block the screen.
  const options = { type: ['image/*', 'video/*'], multiple: true, copyToCacheDirectory: false };
  const assets = (await getDocumentAsync(options)).assets ?? [];
  const bytes = assets.reduce((sum, { size = 0 }) => sum + size, 0);
  const fits = bytes <= MOST_COPIED_SHARE_OF_FREE_SPACE * Paths.availableDiskSpace;
  const picked = await Promise.all(
    assets.map(async ({ uri, name, mimeType = '', lastModified }) => {
      const file = fits ? await copyDocument(uri, name) : new File(uri);
      return openSource(file, { name, mimeType, originalDate: lastModified });
    }),
  );
  return { files: picked };
}

/** With access to only some photos, the picker still hands over others, which cannot be looked up. */
async function dateInPhotos(assetId?: string | null): Promise<number | undefined> {
  if (!assetId) return undefined;
  return (await new Asset(`ph://${assetId}`).getCreationTime().catch(() => null)) ?? undefined;
}

async function photos(): Promise<Picked | 'denied'> {
  if (Platform.OS === 'android') return androidPhotos();
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  // Each default here would hand over something other than the original.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });
  const picked = await Promise.all(
    (assets ?? []).map(async ({ uri, fileName, mimeType = '', assetId }) => {
      const file = uri.startsWith(Paths.cache.uri) ? await keepCopy(uri) : new File(uri);
      const originalDate = await dateInPhotos(assetId);
      return openSource(file, { name: fileName ?? Paths.basename(uri), mimeType, originalDate });
    }),
  );
  return { files: picked };
}

async function files(): Promise<Picked> {
  await askForUntouchedFiles();
  // Copying waits for the limit check. iOS hands over a copy of its own regardless.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  const picked = await Promise.all(
    (assets ?? []).map(async ({ uri, name, mimeType = '' }) =>
      openSource(Platform.OS === 'ios' ? await keepCopy(uri) : new File(uri), { name, mimeType }),
    ),
  );
  return { files: picked };
}

function readFolder(directory: Directory, folders: string[]): Picked {
  const inside = namedEntries(directory).map(([name, entry]) =>
    entry instanceof Directory
      ? readFolder(entry, [...folders, name])
      : { files: [{ ...openSource(entry, { name, mimeType: '' }), folders }] },
  );
  return pickedFolder(folders, inside);
}

/** The only picker that reads in place on iOS, which matters for a 40 GB film. */
async function folder(): Promise<Picked> {
  await askForUntouchedFiles();
  try {
    const picked = await Directory.pickDirectoryAsync();
    // Android puts the volume before a top folder's name, as in "primary:Shoots".
    const name = Platform.OS === 'android' ? picked.name.replace(/^[\w-]+:/, '') : picked.name;
    return readFolder(picked, [name]);
  } catch (error) {
    if (/_CANCELLED$/.test((error as { code?: string }).code ?? '')) return { files: [] };
    throw error;
  }
}

export const pickers = { photos, files, folder };
