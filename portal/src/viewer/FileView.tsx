import { toBase64, type Bytes } from '@glassine/core/bytes';
import { readWhole } from '@glassine/core/downloads/streams';
import { kindOf } from '@glassine/core/previews/kinds';
import { MB } from '@glassine/core/rules/sizes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { refreshOutline } from 'ionicons/icons';
import type { ComponentType, JSX } from 'preact';
import { useCallback, useMemo } from 'preact/hooks';
import { openShared } from '../downloads/sharedFiles';
import { Button } from '../kit/Button';
import { lazyPart } from '../kit/lazy';
import { Message } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { reload } from '../link/outOfDate';
import { useLinkAccess } from '../link/useLink';
import { common } from '#words/common';
import { viewer as text } from '#words/viewer';
import { Player } from './Player';
import { Awaited, Unshown } from './Unshown';
import './viewer.css';

const PdfPages = lazyPart(async () => (await import('../pdf/PdfPages')).PdfPages);

interface Content {
  bytes: Bytes;
  label: string;
}

/** An image runs no script, and a data address has no origin even if it is opened by itself. */
function Drawing({ bytes, label }: Content): JSX.Element {
  const src = useMemo(() => `data:image/svg+xml;base64,${toBase64(bytes)}`, [bytes]);
  return <img class="viewer-drawing" src={src} alt={label} draggable={false} />;
}

function Pdf(content: Content): JSX.Element {
  return (
    <div class="viewer-pdf">
      <PdfPages {...content} />
    </div>
  );
}

const DOCUMENTS = {
  svg: { View: Drawing, maxBytes: 20 * MB },
  pdf: { View: Pdf, maxBytes: 200 * MB },
};

function InMemory({ file, View }: { file: SharedFile; View: ComponentType<Content> }): JSX.Element {
  const link = useLinkAccess();
  const { value: bytes, ...awaited } = useAsync(
    useCallback((signal) => readWhole(openShared(link, file), { signal }), [link, file]),
  );
  return bytes ? <View bytes={bytes} label={file.name} /> : <Awaited {...awaited} />;
}

/** Anything but a photograph, for a parent with the class `viewer`. It loads only while active. */
export function FileView({
  file,
  active,
}: {
  file: SharedFile;
  active: boolean;
}): JSX.Element | null {
  if (file.needsNewerPage) {
    return (
      <Message icon={refreshOutline} title={text.failed} body={common.outOfDate}>
        <Button onClick={reload}>{common.reload}</Button>
      </Message>
    );
  }
  const kind = kindOf(file);
  if (kind === 'video' || kind === 'audio') return active ? <Player file={file} /> : null;
  if (kind !== 'svg' && kind !== 'pdf') return <Unshown file={file} reason={text.noPreview} />;
  const { View, maxBytes } = DOCUMENTS[kind];
  if (file.sizeBytes > maxBytes) return <Unshown file={file} reason={text.tooLarge} />;
  return active ? <InMemory file={file} View={View} /> : null;
}
