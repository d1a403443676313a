import { allPages } from '@glassine/core/api/contracts/paging';
import { listSharedVersions } from '@glassine/core/api/contracts/reviewVisits';
import { pinsOn } from '@glassine/core/review/marks';
import { openGranted, type LinkAccess, type SharedFile } from '@glassine/core/visitors/sharedItems';
import { codeOutline, layersOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { Dialog } from '../kit/Dialog';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { useAsync } from '../kit/useAsync';
import { useLink } from '../link/useLink';
import { versions as text } from '#words/review';
import { sizeOf } from '../pictures/measures';
import { PhotoView } from '../viewer/PhotoView';
import './Compare.css';
import { Pins } from './Pins';
import { useThread } from './thread';

type Version = SharedFile & { number: number };

async function loadVersions(
  link: LinkAccess,
  photoId: string,
  signal: AbortSignal,
): Promise<Version[]> {
  const rows = await allPages('versions', (query) =>
    link.api.call(listSharedVersions, { params: { photoId }, query, signal }),
  );
  const opened = await Promise.all(rows.map((row) => openGranted(link, row)));
  return opened.filter(({ pictures }) => pictures.preview);
}

function Side({ version, clip }: { version: Version; clip: string }): JSX.Element {
  const { width, height } = sizeOf(version);
  const pins = pinsOn(useThread(version.photoId), version.id);
  return (
    <div class="compare-side" style={{ clipPath: `inset(${clip})` }}>
      <div style={{ '--shape': width / height }}>
        <PhotoView key={version.id} file={version} active zoomed={false} />
        <Pins pins={pins} />
      </div>
    </div>
  );
}

interface ChoiceProps {
  label: string;
  versions: Version[];
  value: Version;
  onChange(id: string): void;
}

function VersionChoice({ label, versions, value, onChange }: ChoiceProps): JSX.Element {
  if (versions.length === 2) return <p>{text.numbered(value.number)}</p>;
  return (
    <select
      aria-label={label}
      value={value.id}
      onChange={(event) => onChange(event.currentTarget.value)}
    >
      {versions.map(({ id, number }) => (
        <option key={id} value={id}>
          {text.numbered(number)}
        </option>
      ))}
    </select>
  );
}

function Comparison({
  file,
  versions,
}: {
  file: SharedFile;
  versions: Version[];
}): JSX.Element | null {
  const [divider, setDivider] = useState(50);
  const [leftId, setLeftId] = useState(versions.filter(({ id }) => id !== file.id).at(-1)?.id);
  const [rightId, setRightId] = useState(file.id);
  const left = versions.find(({ id }) => id === leftId) ?? versions[0];
  const right = versions.find(({ id }) => id === rightId) ?? versions.at(-1);
  if (!left || !right) return null;
  return (
    <>
      <div class="compare">
        <Side version={left} clip={`0 ${100 - divider}% 0 0`} />
        <Side version={right} clip={`0 0 0 ${divider}%`} />
        <input
          type="range"
          aria-label={text.slider}
          step="any"
          value={divider}
          onInput={(event) => setDivider(event.currentTarget.valueAsNumber)}
        />
        <div class="compare-divider" style={{ left: `${divider}%` }}>
          <Icon icon={codeOutline} />
        </div>
      </div>
      <div class="compare-choices">
        <VersionChoice label={text.left} versions={versions} value={left} onChange={setLeftId} />
        <VersionChoice label={text.right} versions={versions} value={right} onChange={setRightId} />
      </div>
    </>
  );
}

/** Shows only for a photo that has had another version in the link's life. */
export function CompareButton({ file }: { file: SharedFile }): JSX.Element | null {
  const link = useLink();
  const { photoId } = file;
  const [isOpen, setOpen] = useState(false);
  const load = useCallback(
    (signal: AbortSignal) => loadVersions(link, photoId, signal),
    [link, photoId],
  );
  const loaded = useAsync(load).value;
  // Any edit to the gallery reads them again, which must not close the comparison.
  const [versions, setVersions] = useState<Version[]>([]);
  if (loaded && loaded !== versions) setVersions(loaded);
  if (versions.length < 2) return null;

  const number = versions.find(({ id }) => id === file.id)?.number;
  return (
    <>
      <IconButton
        class="compare-button"
        icon={layersOutline}
        label={text.compare}
        onClick={() => setOpen(true)}
      >
        {number}
      </IconButton>
      {isOpen && (
        <Dialog large title={text.compare} onClose={() => setOpen(false)}>
          <Comparison key={file.id} file={file} versions={versions} />
        </Dialog>
      )}
    </>
  );
}
