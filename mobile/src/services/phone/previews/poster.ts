import { unlessCancelled } from '@glassine/core/cancelling';
import { toPreviewSet } from '@glassine/core/previews/photo';
import type { PreviewSet } from '@glassine/core/previews/previews';
import { posterSecond, withDuration } from '@glassine/core/previews/video';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { render } from './render';

/** Resolves with the video's length in seconds. */
function load(player: VideoPlayer, uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
    player.replaceAsync(uri).catch(reject);
  });
}

export async function previewVideo(uri: string, signal: AbortSignal): Promise<PreviewSet> {
  const player = createVideoPlayer(null);
  try {
    const seconds = await unlessCancelled(load(player, uri), signal);
    const [frame] = await player.generateThumbnailsAsync([posterSecond(seconds)]);
    if (!frame) throw new Error('The video has no picture');
    return withDuration(toPreviewSet(await render(frame).finally(() => frame.release())), seconds);
  } finally {
    player.release();
  }
}
