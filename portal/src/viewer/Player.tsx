import { isTemporary } from '@glassine/core/api/errors';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { kindOf, mimeTypeOf } from '@glassine/core/previews/kinds';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { browserDownloads, streamingSettled } from '../downloads/browserDownloads';
import { openShared } from '../downloads/sharedFiles';
import { Message } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { useLinkAccess } from '../link/useLink';
import { viewer as text } from '#words/viewer';
import { iconOf } from '../pictures/TypedTile';
import { usePicture } from '../pictures/usePicture';
import { AudioPlayer } from './AudioPlayer';
import { FaultNote } from './FaultNote';
import { Awaited, Unshown } from './Unshown';

/** An address that plays until `signal` aborts. Null if it cannot stream and would not fit in memory. */
async function playableUrl(
  link: LinkAccess,
  file: SharedFile,
  signal: AbortSignal,
  onFault: (error: unknown) => void,
): Promise<string | null> {
  await streamingSettled;
  if (!browserDownloads.playsRanges() && file.sizeBytes > MAX_BLOB_BYTES) return null;
  const source = await browserDownloads.playable(openShared(link, file), mimeTypeOf(file), {
    signal,
    onFault,
  });
  if (signal.aborted) source.release();
  else signal.addEventListener('abort', source.release);
  return source.url;
}

export function Player({ file }: { file: SharedFile }): JSX.Element {
  const link = useLinkAccess();
  const poster = usePicture(file, 'preview', file.pictures.preview ? 'now' : null);
  const [mediaError, setMediaError] = useState<MediaError | null>(null);
  // Why the bytes are not coming, which the browser's own error cannot tell from a bad format.
  const [fault, setFault] = useState<unknown>(null);
  const {
    value: src,
    error,
    retry,
  } = useAsync(useCallback((signal) => playableUrl(link, file, signal, setFault), [link, file]));

  function tryAgain(): void {
    setMediaError(null);
    setFault(null);
    retry();
  }

  if (src === null) return <Unshown file={file} reason={text.tooLarge} />;
  if (mediaError && !fault && mediaError.code !== mediaError.MEDIA_ERR_NETWORK) {
    return <Unshown file={file} reason={text.cannotPlay} />;
  }
  // A fault that may pass leaves the player in its place, with what it has buffered.
  if (!src || mediaError || (fault && !isTemporary(fault))) {
    return <Awaited error={error ?? fault ?? mediaError} retry={tryAgain} />;
  }

  const media = {
    src,
    preload: 'metadata' as const,
    'aria-label': file.name,
    onError: ({ currentTarget }: { currentTarget: HTMLMediaElement }) =>
      setMediaError(currentTarget.error),
  };
  return (
    <>
      {kindOf(file) === 'video' ? (
        // The browser's own download would have no name, and would ignore the link's setting.
        <video {...media} controls controlsList="nodownload" poster={poster.url} playsInline />
      ) : (
        <Message icon={iconOf(file)} title={file.name}>
          <AudioPlayer {...media} />
        </Message>
      )}
      {Boolean(fault) && <FaultNote fault={fault} retry={tryAgain} />}
    </>
  );
}
