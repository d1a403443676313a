import { unlessCancelled } from '@glassine/core/cancelling';
import { toPreviewSet } from '@glassine/core/previews/photo';
import type { PreviewSet } from '@glassine/core/previews/previews';
import { posterSecond, withDuration } from '@glassine/core/previews/video';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { render } from './render';

/** Resolves with the video's length in seconds. */
function untilLoaded(player: VideoPlayer): Promise<number> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
  });
}

export async function previewVideo(uri: string, signal: AbortSignal): Promise<PreviewSet> {
  // On iOS, a player that starts empty clears itself later, and cancels a source given meanwhile.
  const player = createVideoPlayer(uri);
  try {
    const seconds = await unlessCancelled(untilLoaded(player), signal);
    const [frame] = await player.generateThumbnailsAsync([posterSecond(seconds)]);
    if (!frame) throw new Error('The video has no picture');
    return withDuration(toPreviewSet(await render(frame).finally(() => frame.release())), seconds);
  } finally {
    player.release();
  }
}
