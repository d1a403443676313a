import { planArchives, type ArchiveFile } from '@glassine/core/downloads/archives';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { picks } from '../activity/picks';
import type { Collection } from '../items/collection';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { useAsync } from '../kit/useAsync';
import { useLink } from '../link/useLink';
import { common } from '../locales/en/common';
import { downloads as text } from '../locales/en/downloads';
import { items } from '../locales/en/items';
import { joinFacts } from '../locales/format';
import { archiveJob } from './archiveJob';
import { browserDownloads, streamingSettled } from './browserDownloads';
import type { ArchiveSource } from './DownloadAllButton';
import './downloads.css';
import { countDownload, transferToDisk } from './saving';
import { archiveFiles, gatherFiles, type PlacedFile, type Quality } from './sharedFiles';

const SCOPES = ['everything', 'favourites', 'selection'] as const;
type Scope = (typeof SCOPES)[number];

/** A gallery's sections become the ZIP's folders. */
async function gather(
  link: OpenedLink,
  collection: Collection,
  signal: AbortSignal,
): Promise<PlacedFile[]> {
  await Promise.all([collection.loadAll(), streamingSettled]);
  const files = await gatherFiles(
    link,
    [...collection.files.value, ...collection.folders.value],
    signal,
  );
  const sectionOf = link.gallery?.sections.flatMap(({ name, count }) =>
    Array<string>(count).fill(name),
  );
  return files.map((placed, index) => {
    const section = sectionOf?.[index];
    return section ? { ...placed, folders: [section] } : placed;
  });
}

function start(link: OpenedLink, name: string, files: ArchiveFile[]): void {
  const maxBytes = browserDownloads.canStream() ? undefined : MAX_BLOB_BYTES;
  const unsaved = new Set(planArchives(name, files, maxBytes));
  const parts = [...unsaved].map((archive) =>
    transferToDisk(archive, () => {
      if (unsaved.delete(archive) && unsaved.size === 0) countDownload(link, files.length);
    }),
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
  const [quality, setQuality] = useState<Quality>('original');
  const {
    value: all,
    error,
    retry,
  } = useAsync(useCallback((signal) => gather(link, collection, signal), [link, collection]));

  const ids = {
    favourites: props.favouriteIds?.value,
    selection: new Set(picks.value.selections[0]?.photoIds),
  };
  const scopes = SCOPES.filter((option) => option === 'everything' || ids[option]?.size);
  const filesIn = (option: Scope): PlacedFile[] =>
    all?.filter(({ file }) => option === 'everything' || ids[option]?.has(file.photoId)) ?? [];
  const picked = filesIn(scope);
  const offered = {
    original: archiveFiles(link, picked, 'original'),
    web: archiveFiles(link, picked, 'web'),
  };
  const name = text.archiveName(props.name, scope, quality === 'web');

  const action = error ? (
    <Button wide onClick={retry}>
      {common.tryAgain}
    </Button>
  ) : (
    <Button
      wide
      busy={!all}
      disabled={all && offered[quality].length === 0}
      onClick={() => start(link, name, offered[quality])}
    >
      {text.start}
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
        {(['original', 'web'] as const).map((option) => (
          <Choice
            key={option}
            name="quality"
            checked={quality === option}
            disabled={all && offered[option].length === 0}
            onChange={() => setQuality(option)}
            detail={joinFacts(
              sizeOf(offered[option]),
              offered[option].length < picked.length ? text.photosOnly : text[option].use,
            )}
          >
            {text[option].label}
          </Choice>
        ))}
      </div>
      {Boolean(error) && <Notice tone="danger">{describeError(error)}</Notice>}
    </Dialog>
  );
}
