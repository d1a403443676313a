import { MINUTE } from '@glassine/core/clock';
import { File } from 'expo-file-system';
import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { ServiceFactory } from '../../types/general';
import type { SignaturesServices } from '../../types/signatures';
import { writeTemporaryFile } from '../downloads/temporaryFiles';
import { createStorage } from '../general/storage';
import { render } from '../previews/render';
import { PdfFrame } from './PdfFrame';

/** Android's share sheet returns before the other app has read the file. */
const SHARED_FILE_MS = 2 * MINUTE;

export const signaturesServices: ServiceFactory<SignaturesServices> = () => ({
  PdfFrame,
  frameCache: null,
  releaseStorage: createStorage('releases.db'),
  // Never the photo library, which is the owner's and not for whoever holds the phone.
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } = await launchCameraAsync({
      mediaTypes: ['images'],
      cameraType: CameraType.front,
    });
    const uri = assets?.[0]?.uri;
    if (!uri) return null;
    return (await render(uri).finally(() => new File(uri).delete())).thumbnail;
  },
  async sharePdf(pdf) {
    const { file, release } = await writeTemporaryFile(pdf);
    await shareAsync(file.uri, { mimeType: pdf.mimeType, UTI: 'com.adobe.pdf' }).finally(() =>
      setTimeout(release, SHARED_FILE_MS),
    );
  },
});
