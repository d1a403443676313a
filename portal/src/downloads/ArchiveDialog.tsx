import type { JSX } from 'preact';
import { ArchiveChoices } from './ArchiveChoices';
import { archiveJob } from './archiveJob';
import { ArchiveParts, ArchiveProgress } from './ArchiveProgress';
import type { ArchiveSource } from './DownloadAllButton';
import { needsBrowser, OpenInBrowser } from './OpenInBrowser';

export function ArchiveDialog(props: ArchiveSource & { onClose: () => void }): JSX.Element {
  const parts = archiveJob.value ?? [];
  const [first] = parts;

  function close(): void {
    if (!parts.some(({ stage }) => stage.value.name === 'running')) archiveJob.value = null;
    props.onClose();
  }

  if (needsBrowser.value) return <OpenInBrowser onClose={close} />;
  if (!first) return <ArchiveChoices {...props} />;
  if (parts.length > 1) return <ArchiveParts parts={parts} onClose={close} />;
  return <ArchiveProgress transfer={first} onClose={close} />;
}
