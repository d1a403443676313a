import {
  archiveClient,
  restoreClient,
  setGalleriesArchived,
  setGalleriesPublished,
} from '@glassine/core/clients/archive';
import { noBelongings, type Belongings } from '@glassine/core/clients/belongings';
import type { Client } from '@glassine/core/clients/client';
import { signatureState } from '@glassine/core/clients/listing';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { statusAt } from '@glassine/core/requests/rules';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'clients', 'archive');

interface Archivable {
  kind: 'gallery' | 'client';
  name: string;
  isArchived: boolean;
  work: Belongings;
  setArchived(archived: boolean): Promise<void>;
}

function countOpenLinks(work: Belongings, now: number): { toGalleries: number; others: number } {
  const links = work.links.filter((link) => isWorking(link, now));
  const isPublished = (id: string): boolean =>
    work.galleries.some((one) => one.id === id && one.publishedAt !== null);
  const others = [
    ...links.filter(({ targetType }) => targetType !== 'gallery'),
    ...work.requests.filter((request) => statusAt(request, now) !== 'expired'),
    ...work.signatures.filter((request) => signatureState(request, now) === 'waiting'),
  ];
  return {
    toGalleries: links.filter(({ firstTargetId }) => isPublished(firstTargetId)).length,
    others: others.length,
  };
}

/** Says what happens to the links first. They keep working unless the person says otherwise. */
async function askToArchive(open: OpenWorkspace, subject: Archivable): Promise<void> {
  const { kind, name, work, setArchived } = subject;
  const { toGalleries, others } = countOpenLinks(work, open.clock.now());
  const choice = { keepsLinks: true };
  const notes = [t(kind), others > 0 && t('others'), toGalleries + others === 0 && t('noLinks')];
  const option = {
    label: t('keepOpen', { count: toGalleries }),
    onChange: (ticked: boolean) => (choice.keepsLinks = ticked),
  };
  const isSure = await confirm({
    title: t('title', { name }),
    message: notes.filter(Boolean).join(' '),
    confirmLabel: t('action'),
    option: toGalleries > 0 ? option : undefined,
  });
  if (!isSure) return;

  const published = work.galleries.filter(({ publishedAt }) => publishedAt !== null);
  const pausedIds = choice.keepsLinks ? [] : published.map(({ id }) => id);
  await setGalleriesPublished(open, pausedIds, false);
  await setArchived(true);
  const undo = (): Promise<void> =>
    setArchived(false).then(() => setGalleriesPublished(open, pausedIds, true));
  toast.success(t(choice.keepsLinks ? 'done' : 'donePaused'), {
    action: { label: i18n.t('undo'), onPress: () => undo().catch(toast.error) },
  });
}

async function unarchive({ work, setArchived }: Archivable): Promise<void> {
  await setArchived(false);
  const hasPaused = work.galleries.some(({ isPaused }) => isPaused);
  toast.success(t('restored'), { description: hasPaused ? t('stillPaused') : undefined });
}

/** Into the archive, or out of it. */
export interface ArchiveCommand {
  label: string;
  run(): Promise<void>;
}

const commandFor = (open: OpenWorkspace, subject: Archivable): ArchiveCommand =>
  subject.isArchived
    ? { label: t('restore'), run: () => unarchive(subject) }
    : { label: t('action'), run: () => askToArchive(open, subject) };

export function galleryArchiving(
  open: OpenWorkspace,
  gallery: Gallery,
  links: Belongings['links'],
): ArchiveCommand {
  return commandFor(open, {
    kind: 'gallery',
    name: gallery.title,
    isArchived: Boolean(gallery.archivedAt),
    work: { ...noBelongings(), galleries: [gallery], links },
    setArchived: (archived) => setGalleriesArchived(open, [gallery.id], archived),
  });
}

export function clientArchiving(
  open: OpenWorkspace,
  client: Client,
  work: Belongings,
): ArchiveCommand {
  return commandFor(open, {
    kind: 'client',
    name: client.name,
    isArchived: client.archivedAt !== null,
    work,
    setArchived: (archived) => (archived ? archiveClient : restoreClient)(open, client.id),
  });
}
