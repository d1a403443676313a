import { isApiError } from '@glassine/core/api/errors';
import { fileDownload } from '@glassine/core/downloads/download';
import { remembered } from '@glassine/core/lists';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import { mayDownload } from '@glassine/core/rules/linkRights';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';
import { downloadOutline, stop } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { IconButton } from '../kit/IconButton';
import { toast } from '../kit/toast';
import { slideshowPlaying } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { common } from '#words/common';
import { downloads as text } from '#words/downloads';
import { items } from '#words/items';
import { isPhoto } from '../viewer/isPhoto';
import './downloads.css';
import { needsBrowser, OpenInBrowser } from './OpenInBrowser';
import { canSaveToPhotos, SaveToPhotos } from './SaveToPhotos';
import { countDownload, saveToDisk } from './saving';
import { openShared, openWebSize, webName, type Quality } from './sharedFiles';
import { createTransfer, isFinal, type Transfer } from './transfer';

// Kept apart from the button, so that a download outlives a swipe, a scroll or a change to the list.
const transfers = new Map<string, Transfer>();

function transferOf(link: LinkAccess, file: SharedFile, quality: Quality): Transfer {
  return remembered(transfers, [file.id, file.name, quality].join('/'), () => {
    const download =
      quality === 'web'
        ? fileDownload({ name: webName(file), mimeType: PICTURE_TYPE }, openWebSize(link, file))
        : fileDownload(file, openShared(link, file));
    return createTransfer(download, async (_, watching) => {
      await saveToDisk(download, quality, watching);
      countDownload(link, 1);
    });
  });
}

async function runAndTell(transfer: Transfer): Promise<void> {
  const stopTelling = transfer.fault.subscribe((fault) => fault && toast(describeError(fault)));
  const stage = await transfer.run().finally(stopTelling);
  const { name } = transfer.download;
  if (stage.name === 'saved') toast(text.saved(name));
  if (stage.name === 'waiting' && stage.leftPart) toast(`${text.cancelled} ${text.incomplete}`);
  if (stage.name !== 'failed') return;
  const isHopeless = isFinal(stage) || isApiError(stage.error, 'not_found');
  const action = { label: common.tryAgain, run: () => void runAndTell(transfer) };
  const notSaved = text.notSaved(name, describeError(stage.error));
  toast(stage.leftPart ? `${notSaved} ${text.incomplete}` : notSaved, isHopeless ? {} : { action });
}

interface Props {
  file: SharedFile;
  prominent?: boolean;
}

function Trigger(
  props: Props & { transfer: Transfer; quality: Quality; onStart: () => void },
): JSX.Element {
  const { stage, progress, cancel } = props.transfer;
  const isRunning = stage.value.name === 'running';
  const percent = `${Math.floor(progress.value * 100)}%`;
  const shared = isRunning
    ? { icon: stop, onClick: cancel }
    : { icon: downloadOutline, onClick: props.onStart };

  if (props.prominent) {
    return (
      <Button {...shared} variant={isRunning ? 'secondary' : 'primary'}>
        {isRunning ? `${text.cancel} · ${percent}` : items.download}
      </Button>
    );
  }
  if (!isRunning) return <IconButton {...shared} label={text.one[props.quality]} />;
  return (
    <IconButton
      {...shared}
      label={text.cancel}
      class="download-ring"
      style={{ '--done': percent }}
    />
  );
}

/** Saves one file at the best size that the link allows, in the way that suits the device. */
export function FileDownloadButton(props: Props): JSX.Element | null {
  const link = useLink();
  const [sheet, setSheet] = useState<'browser' | 'photos' | null>(null);
  const quality = mayDownload(link.rights, 'original') || !isPhoto(props.file) ? 'original' : 'web';
  if (!mayDownload(link.rights, quality) || props.file.needsNewerPage) return null;
  const transfer = transferOf(link, props.file, quality);
  const close = (): void => setSheet(null);

  function download(): void {
    close();
    void runAndTell(transfer);
  }

  function start(): void {
    slideshowPlaying.value = false;
    if (needsBrowser.value) setSheet('browser');
    else if (canSaveToPhotos(transfer.download)) setSheet('photos');
    else download();
  }

  return (
    <>
      <Trigger {...props} transfer={transfer} quality={quality} onStart={start} />
      {sheet === 'browser' && <OpenInBrowser onClose={close} onStay={start} />}
      {sheet === 'photos' && (
        <SaveToPhotos
          download={transfer.download}
          onShared={() => countDownload(link, 1)}
          onDownload={download}
          onClose={close}
        />
      )}
    </>
  );
}
