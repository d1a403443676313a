import { isApiError } from '@glassine/core/api/errors';
import { fileDownload } from '@glassine/core/downloads/download';
import { remembered } from '@glassine/core/lists';
import { mayDownload } from '@glassine/core/rules/linkRights';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';
import { downloadOutline, phonePortraitOutline, stop } from 'ionicons/icons';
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
import { atSize } from './photoBatch';
import { SaveToPhotos } from './SaveToPhotos';
import { countDownload, saveToDisk } from './saving';
import type { Quality } from './sharedFiles';
import { sheetLimits, takes } from './shareSheet';
import { createTransfer, isFinal, type Transfer } from './transfer';

// Kept apart from the button, so that a download outlives a swipe, a scroll or a change to the list.
const transfers = new Map<string, Transfer>();

function transferOf(link: LinkAccess, file: SharedFile, quality: Quality): Transfer {
  return remembered(transfers, [file.id, file.name, quality].join('/'), () => {
    const sized = atSize(link, file, quality);
    const download = fileDownload(sized, sized.file);
    return createTransfer(download, async (_, watching) => {
      await saveToDisk(download, quality, watching);
      countDownload(link, 1);
    });
  });
}

const goesToPhotos = (link: LinkAccess, file: SharedFile, quality: Quality): boolean =>
  takes(sheetLimits(), atSize(link, file, quality));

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

interface SizeProps extends Props {
  qualities: [Quality, ...Quality[]];
  /** It stands beside the button for a better size. */
  isLesser?: boolean;
}

function Trigger(
  props: Omit<SizeProps, 'qualities'> & {
    transfer: Transfer;
    quality: Quality;
    onStart: () => void;
  },
): JSX.Element {
  const { stage, progress, cancel } = props.transfer;
  const isRunning = stage.value.name === 'running';
  const percent = `${Math.floor(progress.value * 100)}%`;
  const shared = isRunning
    ? { icon: stop, onClick: cancel }
    : { icon: downloadOutline, onClick: props.onStart };

  if (props.prominent) {
    const label = props.isLesser ? text.web.label : items.download;
    return (
      <Button {...shared} variant={isRunning || props.isLesser ? 'secondary' : 'primary'}>
        {isRunning ? `${text.cancel} · ${percent}` : label}
      </Button>
    );
  }
  if (!isRunning && props.isLesser) {
    return (
      <IconButton
        {...shared}
        class="download-lesser"
        icon={phonePortraitOutline}
        label={text.one.web}
      >
        <span>{text.web.label}</span>
      </IconButton>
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

/** Saves one file at one size, or a phone's choice of them, in the way that suits the device. */
function SizeButton({ qualities, ...props }: SizeProps): JSX.Element {
  const link = useLink();
  const [sheet, setSheet] = useState<'browser' | 'photos' | null>(null);
  const [quality] = qualities;
  const close = (): void => setSheet(null);

  function download(chosen: Quality): void {
    close();
    void runAndTell(transferOf(link, props.file, chosen));
  }

  function start(): void {
    slideshowPlaying.value = false;
    if (needsBrowser.value) setSheet('browser');
    else if (goesToPhotos(link, props.file, quality)) setSheet('photos');
    else download(quality);
  }

  const transfer = transferOf(link, props.file, quality);
  return (
    <>
      <Trigger {...props} transfer={transfer} quality={quality} onStart={start} />
      {sheet === 'browser' && <OpenInBrowser onClose={close} onStay={start} />}
      {sheet === 'photos' && (
        <SaveToPhotos
          file={props.file}
          qualities={qualities}
          onDownload={download}
          onClose={close}
        />
      )}
    </>
  );
}

/** The best size that the link allows and, `withWebSize`, a photograph's smaller one beside it. */
export function FileDownloadButton(props: Props & { withWebSize?: boolean }): JSX.Element | null {
  const link = useLink();
  const { file } = props;
  const best = mayDownload(link.rights, 'original') || !isPhoto(file) ? 'original' : 'web';
  if (!mayDownload(link.rights, best) || file.needsNewerPage) return null;
  const hasTwoSizes = props.withWebSize && best === 'original' && isPhoto(file);
  // A phone's bar has no room for a second button, so its sheet holds the choice.
  const choosesInSheet = hasTwoSizes && goesToPhotos(link, file, best);
  return (
    <>
      {hasTwoSizes && !choosesInSheet && <SizeButton {...props} isLesser qualities={['web']} />}
      <SizeButton {...props} qualities={choosesInSheet ? [best, 'web'] : [best]} />
    </>
  );
}
