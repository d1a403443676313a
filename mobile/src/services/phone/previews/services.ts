import type { Bytes } from '@glassine/core/bytes';
import { createPreviews } from '@glassine/core/previews/createPreviews';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { readExif } from '@glassine/core/previews/exif';
import { previewPhoto, type Rendered } from '@glassine/core/previews/photo';
import type { PreviewSource } from '@glassine/core/previews/previews';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { ServiceFactory } from '../../types/general';
import type { PreviewsServices } from '../../types/previews';
import { createTemporaryFile } from '../downloads/temporaryFiles';
import { previewVideo } from './poster';
import { render } from './render';
import { drawWatermark } from './watermark';

function uriOf({ uri }: PreviewSource): string {
  if (!uri) throw new Error('A phone decodes only files');
  return uri;
}

async function renderEmbedded(jpeg: Bytes): Promise<Rendered> {
  const { file, release } = createTemporaryFile('embedded.jpg');
  try {
    file.write(jpeg);
    return await render(file.uri);
  } finally {
    release();
  }
}

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({
  previews: createPreviews({
    photo: (source) =>
      previewPhoto(source, (jpeg) => (jpeg ? renderEmbedded(jpeg) : render(uriOf(source)))),
    video: (source, signal) => previewVideo(uriOf(source), signal),
    captureTime: async (source) => (await readExif(source)).capturedAt,
  }),
  drawWatermark,
  pictureUrl: (jpeg) => ({ url: dataUrl(PICTURE_TYPE, jpeg), release() {} }),
});
