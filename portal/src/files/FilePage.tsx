import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { fileTrayOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import { FileDownloadButton } from '../downloads/FileDownloadButton';
import { fileFacts } from '../items/fileFacts';
import { MessagePage } from '../kit/MessagePage';
import { Page } from '../kit/Page';
import { LightboxHost } from '../lightbox/LightboxHost';
import { openLightbox } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { items } from '#words/items';
import { link as linkText } from '#words/link';
import { sizeOf } from '../pictures/measures';
import { FileView } from '../viewer/FileView';
import { isPhoto } from '../viewer/isPhoto';
import { PhotoView } from '../viewer/PhotoView';
import { FilesHeader } from './FilesHeader';

function Print({ file }: { file: SharedFile }): JSX.Element {
  const { width, height } = sizeOf(file);
  const lists = useMemo(() => [[file]], [file]);
  return (
    <div class="file-mat">
      <button
        type="button"
        class="file-print"
        style={{ '--aspect': width / height, maxWidth: width }}
        aria-label={items.open(file.name)}
        data-photo-id={file.photoId}
        onClick={() => openLightbox(file.photoId)}
      >
        <PhotoView file={file} active zoomed={false} />
      </button>
      <LightboxHost lists={lists} count={1} isComplete />
    </div>
  );
}

function Stage(props: { file: SharedFile }): JSX.Element {
  // A file's bytes never change, so a change to the link must not start it again.
  const [file] = useState(props.file);
  return (
    <div class="file-stage viewer">
      <FileView file={file} active />
    </div>
  );
}

export function FilePage(): JSX.Element {
  const [file] = useLink().listing.items;
  if (file?.kind !== 'file') {
    return <MessagePage icon={fileTrayOutline} tone="muted" {...linkText.empty} />;
  }
  return (
    <Page title={file.name} width="wide">
      <div class="file-page">
        <FilesHeader title={file.name} facts={fileFacts(file)} />
        {isPhoto(file) ? <Print file={file} /> : <Stage file={file} />}
        <div class="file-actions">
          <FileDownloadButton file={file} prominent withWebSize />
        </div>
      </div>
    </Page>
  );
}
