import { isCancellation } from '@glassine/core/cancelling';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { toFile, type Download } from '@glassine/core/downloads/download';
import type { JSX } from 'preact';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { toast } from '../kit/toast';
import { common } from '#words/common';
import { downloads } from '#words/downloads';
import { createTransfer } from './transfer';
import { TransferRow } from './TransferRow';

const text = downloads.photos;

/** On a phone a download lands among the files, and only the share sheet reaches the photo library. */
export function canSaveToPhotos({ name, mimeType: type, size }: Download): boolean {
  return (
    /^(image|video)\//.test(type) &&
    size <= MAX_BLOB_BYTES &&
    matchMedia('(pointer: coarse)').matches &&
    Boolean(navigator.canShare?.({ files: [new File([], name, { type })] }))
  );
}

interface Props {
  download: Download;
  onShared: () => void;
  onDownload: () => void;
  onClose: () => void;
}

/** The share sheet opens only straight from a tap, so the file is fetched first. */
export function SaveToPhotos({ download, onShared, onDownload, onClose }: Props): JSX.Element {
  const [file, setFile] = useState<File>();
  const transfer = useMemo(
    () => createTransfer(download, (_, watching) => toFile(download, watching).then(setFile)),
    [download],
  );
  useEffect(() => {
    void transfer.run();
    return transfer.cancel;
  }, [transfer]);

  async function share(files: File[]): Promise<void> {
    try {
      await navigator.share({ files });
      onShared();
      onClose();
    } catch (error) {
      if (!isCancellation(error)) toast(text.refused);
    }
  }

  const hasFailed = transfer.stage.value.name === 'failed';
  const footer = (
    <>
      <Button
        wide
        busy={!file && !hasFailed}
        onClick={() => void (file ? share([file]) : transfer.run())}
      >
        {hasFailed ? common.tryAgain : text.save}
      </Button>
      <Button variant="plain" onClick={onDownload}>
        {text.asFile}
      </Button>
    </>
  );
  return (
    <Dialog title={text.title} description={text.body} onClose={onClose} footer={footer}>
      <TransferRow transfer={transfer} />
    </Dialog>
  );
}
