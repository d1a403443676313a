import type { Bytes } from '@glassine/core/bytes';
import { createPreviews } from '@glassine/core/previews/createPreviews';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { readMetadata } from '@glassine/core/previews/metadata';
import { previewPhoto } from '@glassine/core/previews/photo';
import type { PreviewSource } from '@glassine/core/previews/previews';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { ServiceFactory } from '../../types/general';
import type { PreviewsServices } from '../../types/previews';
import { createTemporaryFile } from '../downloads/temporaryFiles';
import { previewVideo } from './poster';
import { render, shrink } from './render';
import { drawWatermark } from './watermark';

function uriOf({ uri }: PreviewSource): string {
  if (!uri) throw new Error('A phone decodes only files');
  return uri;
}

async function asFile<Result>(
  bytes: Bytes,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { file, release } = createTemporaryFile('picture');
  try {
    file.write(bytes);
    return await read(file.uri);
  } finally {
    release();
  }
}

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({
  previews: createPreviews({
    photo: (source) =>
      previewPhoto(source, (bytes, orientation) =>
        bytes ? asFile(bytes, (uri) => render(uri, orientation)) : render(uriOf(source)),
      ),
    video: (source, signal) => previewVideo(uriOf(source), signal),
    metadata: readMetadata,
  }),
  drawWatermark,
  shrinkJpeg: (jpeg, ...how) => asFile(jpeg, (uri) => shrink(uri, ...how)),
  pictureUrl: (jpeg) => ({ url: dataUrl(PICTURE_TYPE, jpeg), release() {} }),
});
