import type { ComingFiles } from '@glassine/core/api/contracts/visitors';
import { ApiError } from '@glassine/core/api/errors';
import { planArchives, type Archive, type ArchiveFile } from '@glassine/core/downloads/archives';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import type { Watching } from '@glassine/core/downloads/streams';
import { mayDownload } from '@glassine/core/rules/linkRights';
import { formatBytes } from '#words/format';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { latestSending } from '../choosing/chosen';
import type { Collection } from '../items/collection';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { useAsync } from '../kit/useAsync';
import { place } from '../link/place';
import { useLink } from '../link/useLink';
import { common } from '#words/common';
import { downloads as text } from '#words/downloads';
import { items } from '#words/items';
import { joinFacts } from '@glassine/core/joinFacts';
import { archiveJob } from './archiveJob';
import { browserDownloads, streamingSettled } from './browserDownloads';
import type { ArchiveSource } from './DownloadAllButton';
import './downloads.css';
import { countDownload, saveToDisk } from './saving';
import {
  archiveFiles,
  placeFiles,
  placeFilesAfresh,
  type PlacedFile,
  type Quality,
} from './sharedFiles';
import { createTransfer, type Planned } from './transfer';

const QUALITIES = ['original', 'web'] as const;
const SCOPES = ['everything', 'favourites', 'selection'] as const;
type Scope = (typeof SCOPES)[number];

const hasOriginal = ({ file }: PlacedFile): boolean => !file.awaitsOriginal;

async function gather(
  link: OpenedLink,
  collection: Collection,
  signal: AbortSignal,
): Promise<{ files: PlacedFile[]; coming?: ComingFiles }> {
  // An open page hears neither of each original as it arrives, nor of files that have yet to show.
  const [now] = await Promise.all([
    link.gallery && openLink(link.api, link.cipher, link.address),
    collection.loadAll(),
    streamingSettled,
  ]);
  const known = await placeFiles(
    link,
    [...collection.files.value, ...collection.folders.value],
    signal,
  );
  const isCurrent = now
    ? now.listing.edition === collection.listing.value.edition
    : known.every(hasOriginal);
  const files = isCurrent ? known : await placeFilesAfresh(link, place.value.folderId, signal);
  return { files, coming: now?.gallery?.coming };
}

function start(
  link: OpenedLink,
  name: string,
  quality: Quality,
  files: ArchiveFile[],
  lacking: number,
): void {
  const { folderId } = place.value;
  const awaited = lacking > 0 ? text.awaited(lacking, quality === 'web') : undefined;
  const archives = planArchives(
    awaited ? text.partName(name, files.length, files.length + lacking) : name,
    files,
    browserDownloads.canStream() ? undefined : MAX_BLOB_BYTES,
    text.numbered,
  );
  const savedCounts = new Map<string, number>();

  async function save(archive: Archive, watching: Watching): Promise<void> {
    await saveToDisk(archive, quality, watching);
    if (savedCounts.has(archive.name)) return;
    savedCounts.set(archive.name, archive.fileCount);
    const fileCount = [...savedCounts.values()].reduce((sum, count) => sum + count);
    if (savedCounts.size === archives.length) countDownload(link, fileCount);
  }

  async function planAgain(first: Archive, signal: AbortSignal): Promise<Archive & Planned> {
    const now = await placeFilesAfresh(link, folderId, signal);
    const archive = first.planAgain(archiveFiles(link, now, quality));
    if (archive.fileCount === 0) throw new ApiError(404, 'nothing_left', text.nothingLeft);
    return { ...archive, awaited, leftOut: first.fileCount - archive.fileCount };
  }

  const parts = archives.map((one) =>
    createTransfer<Archive & Planned>({ ...one, awaited }, save, (signal) =>
      planAgain(one, signal),
    ),
  );
  archiveJob.value = parts;
  if (parts.length === 1) void parts[0]?.run();
}

const sizeOf = (files: ArchiveFile[]): string | false =>
  files.length > 0 && formatBytes(files.reduce((total, { file }) => total + file.size, 0));

export function ArchiveChoices(props: ArchiveSource & { onClose: () => void }): JSX.Element {
  const link = useLink();
  const collection = useCollection();
  const [scope, setScope] = useState<Scope>('everything');
  const [preferred, setQuality] = useState<Quality>('original');
  const qualities = QUALITIES.filter((option) => mayDownload(link.rights, option));
  const quality = qualities.includes(preferred) ? preferred : 'web';
  const { value, error, retry } = useAsync(
    useCallback((signal) => gather(link, collection, signal), [link, collection]),
  );
  const { files: all, coming } = value ?? {};

  // A folder's collection changes in place.
  const { edition } = collection.listing.value;
  const [gathered, setGathered] = useState(edition);
  if (edition !== gathered) {
    setGathered(edition);
    retry();
  }

  const ids = {
    favourites: props.favouriteIds?.value,
    selection: new Set(latestSending.value?.photoIds),
  };
  const scopes = SCOPES.filter((option) => option === 'everything' || ids[option]?.size);
  const filesIn = (option: Scope): PlacedFile[] =>
    all?.filter(({ file }) => option === 'everything' || ids[option]?.has(file.photoId)) ?? [];
  const picked = filesIn(scope);
  const offered = {
    original: archiveFiles(link, picked.filter(hasOriginal), 'original'),
    web: archiveFiles(link, picked, 'web'),
  };
  const { photos = 0, others = 0 } = (scope === 'everything' && coming) || {};
  const awaited =
    photos + (quality === 'web' ? 0 : others + picked.length - offered.original.length);
  const name = [
    props.name,
    scope !== 'everything' && text.inFileName[scope],
    quality === 'web' && text.inFileName.web,
  ]
    .filter(Boolean)
    .join(' - ');

  const action = error ? (
    <Button wide onClick={retry}>
      {common.tryAgain}
    </Button>
  ) : (
    <Button
      wide
      busy={!all}
      disabled={all && offered[quality].length === 0}
      onClick={() => start(link, name, quality, offered[quality], awaited)}
    >
      {awaited > 0 && offered[quality].length > 0
        ? text.startPart(offered[quality].length)
        : text.start}
    </Button>
  );

  return (
    <Dialog title={items.download} onClose={props.onClose} footer={action}>
      {scopes.length > 1 && (
        <div class="download-choices download-scope" role="radiogroup" aria-label={text.scope}>
          {scopes.map((option) => (
            <Choice
              key={option}
              name="scope"
              checked={scope === option}
              onChange={() => setScope(option)}
              detail={all && items.files(filesIn(option).length)}
            >
              {text.scopes[option]}
            </Choice>
          ))}
        </div>
      )}
      <div class="download-choices" role="radiogroup" aria-label={text.quality}>
        {qualities.map((option) => (
          <Choice
            key={option}
            name="quality"
            checked={quality === option}
            disabled={all && option === 'web' && offered.web.length === 0}
            onChange={() => setQuality(option)}
            detail={joinFacts(
              sizeOf(offered[option]),
              option === 'web' && offered.web.length < picked.length
                ? text.photosOnly
                : text[option].use,
            )}
          >
            {text[option].label}
          </Choice>
        ))}
      </div>
      {awaited > 0 && (
        <Notice tone="warning">
          {text.awaited(awaited, quality === 'web')} {text.comeBack[quality]}
        </Notice>
      )}
      {Boolean(error) && <Notice tone="danger">{describeError(error)}</Notice>}
    </Dialog>
  );
}
