import { offline } from '@glassine/core/api/errors';
import type { Bytes } from '@glassine/core/bytes';
import { fileDownload, type LocalUrl } from '@glassine/core/downloads/download';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import { readWhole, type Watching } from '@glassine/core/downloads/streams';
import type { FileItem } from '@glassine/core/library/item';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { useServices } from '../../services/useServices';
import { useHasOriginal, useOpenOriginal } from '../kept/useKept';

export interface Loading<Value> {
  value?: Value;
  /** Also set while a failure is being waited out, and beside the value of a stream that stopped. */
  error?: unknown;
  /** From 0 to 1, once the first bytes have come. */
  progress?: number;
  retry(): void;
}

/** Holds a file's decrypted content for as long as the component shows, and no longer. */
function useContent<Value>(
  file: FileItem,
  load: (original: RemoteFile, watching: Watching) => Promise<Value>,
  release?: (value: Value) => void,
): Loading<Value> {
  const { online } = useNetwork();
  const [state, setState] = useState<Omit<Loading<Value>, 'retry'>>({});
  const [attempt, setAttempt] = useState(0);
  const openOriginal = useOpenOriginal();
  const isKept = useHasOriginal(file);
  const isCutOff = !online && !isKept && !state.value;

  const start = useEffectEvent(async (signal: AbortSignal) => {
    function onProgress(doneBytes: number): void {
      const progress = Math.floor((100 * doneBytes) / Math.max(1, file.sizeBytes)) / 100;
      setState((last) => (last.progress === progress ? last : { progress }));
    }
    function onFault(error: unknown): void {
      if (!signal.aborted) setState((last) => ({ ...last, error }));
    }
    try {
      const value = await load(openOriginal(file), { signal, onProgress, onFault });
      if (signal.aborted) return release?.(value);
      signal.addEventListener('abort', () => release?.(value));
      setState({ value });
    } catch (error) {
      if (!signal.aborted) setState({ error });
    }
  });

  useEffect(() => {
    if (isCutOff) return undefined;
    const controller = new AbortController();
    void start(controller.signal);
    return () => {
      controller.abort();
      setState({});
    };
  }, [file.id, attempt, isCutOff]);

  return { ...(isCutOff ? { error: offline() } : state), retry: () => setAttempt(attempt + 1) };
}

const releaseUrl = (local: LocalUrl): void => local.release();

export function usePlayable(file: FileItem): Loading<LocalUrl> {
  const { downloads } = useServices();
  return useContent(
    file,
    (original, watching) => downloads.playable(file, original, watching),
    releaseUrl,
  );
}

export function useLocalCopy(file: FileItem): Loading<LocalUrl> {
  const { downloads } = useServices();
  return useContent<LocalUrl>(
    file,
    (original, watching) => downloads.localCopy(fileDownload(file, original), watching),
    releaseUrl,
  );
}

export function useFileBytes(file: FileItem): Loading<Bytes> {
  return useContent(file, readWhole);
}
