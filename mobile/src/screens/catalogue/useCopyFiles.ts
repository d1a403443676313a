import {
  copyInto,
  listFiles,
  makeNewFolder,
  type HandledFile,
} from '@glassine/core/catalogue/browser/copyFiles';
import { findOriginals, type Match } from '@glassine/core/catalogue/findOriginals';
import { sourceFromFile } from '@glassine/core/uploads/picking/source';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { useServices } from '../../services/useServices';
import type { NamedPicks } from './useCatalogueExports';

export interface Searched {
  folder: FileSystemDirectoryHandle;
  matches: Match<HandledFile>[];
}

interface CopyFiles {
  searched: Searched | undefined;
  isLooking: boolean;
  /** How many files so far. Undefined unless it is copying. */
  copied: number | undefined;
  failure: string | undefined;
  chooseFolder(): Promise<void>;
  copy(files: HandledFile[]): Promise<void>;
  stop(): void;
}

export function useCopyFiles({ title, files: picks }: NamedPicks, onDone: () => void): CopyFiles {
  const { t } = useTranslation('catalogue', { keyPrefix: 'copy' });
  const { uploader, previews } = useServices();
  const [searched, setSearched] = useState<Searched>();
  const [isLooking, setIsLooking] = useState(false);
  const [copied, setCopied] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const copying = useRef<AbortController>(undefined);
  useEffect(() => () => copying.current?.abort(), []);

  const captureTimeOf = async ({ handle }: HandledFile): Promise<string | undefined> =>
    previews.captureTime(sourceFromFile(await handle.getFile()));

  async function chooseFolder(): Promise<void> {
    setFailure(undefined);
    setIsLooking(true);
    try {
      const folder = await uploader.folders?.pickToWrite();
      if (!folder) return;
      setSearched({
        folder,
        matches: await findOriginals(picks, await listFiles(folder), captureTimeOf),
      });
    } catch {
      setFailure(t('failed'));
    } finally {
      setIsLooking(false);
    }
  }

  async function copy(files: HandledFile[]): Promise<void> {
    if (!searched) return;
    const { signal } = (copying.current = new AbortController());
    const letSleep = uploader.keepAwake();
    const total = files.length;
    let [done, description] = [0, ''];
    setFailure(undefined);
    setCopied(0);
    try {
      const destination = await makeNewFolder(searched.folder, title);
      description = t('where', { path: `${searched.folder.name} › ${destination.name}` });
      for (const file of files) {
        await copyInto(destination, file, signal);
        setCopied(++done);
      }
      toast.success(t('done', { count: total }), { description });
      onDone();
    } catch (error) {
      if (done > 0) toast.info(t('stopped', { done, total }), { description });
      const isFull = (error as Error).name === 'QuotaExceededError';
      if (!signal.aborted) setFailure(t(isFull ? 'diskFull' : 'failed'));
    } finally {
      letSleep();
      setCopied(undefined);
    }
  }

  return {
    searched,
    isLooking,
    copied,
    failure,
    chooseFolder,
    copy,
    stop: () => copying.current?.abort(),
  };
}
