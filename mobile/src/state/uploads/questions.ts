import type { Gallery } from '@glassine/core/galleries/gallery';
import { MAX_FOLDER_DEPTH } from '@glassine/core/rules/depth';
import { PLAN_LIMITS } from '@glassine/core/rules/plans';
import { formatBytes } from '@glassine/core/rules/sizes';
import { sum } from '@glassine/core/sum';
import {
  bytesLeft,
  fitsSomePlan,
  type Allowance,
  type SortedByLimits,
} from '@glassine/core/uploads/picking/limits';
import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import type { NewVersion } from '@glassine/core/uploads/galleries/planPlaces';
import type { Pair } from '@glassine/core/uploads/picking/pickedAgain';
import type { Sameness } from '@glassine/core/uploads/picking/queuePicked';
import type { SourceFile, SourceFacts } from '@glassine/core/uploads/picking/source';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { Platform } from 'react-native';
import type { IconName } from '../../components/Icon';
import { formatDateTime, isolated, joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import type { Tone } from '../../theme';

const t = i18n.getFixedT(null, 'uploads');

/** Where picked files are already, which is where their pictures come from. */
interface Twins {
  workspaceId: string;
  fileIds: ReadonlyMap<SourceFacts, string>;
}

export interface UploadQuestion<Answer extends string = string> {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The files that it is about. */
  files: readonly SourceFacts[];
  filesNote?: string;
  /** For each file, in place of its size. */
  details?: readonly string[];
  twins?: Twins;
  allowance?: Allowance;
  /** Whose Recently Deleted the answer `trash` opens. */
  trashWorkspaceId?: string;
  /** An answer leads to the system's picker, which Safari opens only within the press. */
  opensPicker?: boolean;
  /** The first is the main one. Closing the sheet answers null. */
  choices: Partial<Record<Answer, string | false>>;
}

export type Ask = <Answer extends string>(
  question: UploadQuestion<Answer>,
) => Promise<Answer | null>;

export const canUpgrade = ({ role }: Workspace, { plan }: Pick<Allowance, 'plan'>): boolean =>
  role === 'owner' && plan === 'free';

/** Of the workspaces that share this one's storage, the one whose Recently Deleted holds most. */
function fullestTrash(
  hub: WorkspaceHub,
  { ownerId }: Workspace,
): { id: string; bytes: number } | undefined {
  const bytesIn = (id: string): number =>
    sum(
      hub
        .open(id)
        ?.library.deleted()
        .map(({ sizeBytes }) => sizeBytes) ?? [],
    );
  return hub.workspaces
    .filter((workspace) => workspace.ownerId === ownerId)
    .map(({ id }) => ({ id, bytes: bytesIn(id) }))
    .filter(({ bytes }) => bytes > 0)
    .sort((one, other) => other.bytes - one.bytes)[0];
}

interface OverLimit {
  hub: WorkspaceHub;
  workspace: Workspace;
  allowance: Allowance;
  files: SortedByLimits<SourceFacts>;
  /** The server refused them, so they wait whatever the answer. */
  areQueued?: boolean;
}

function describeLimit({ allowance, files }: OverLimit): string[] {
  const { fitting, tooLarge, noRoom } = files;
  const most = formatBytes(PLAN_LIMITS[allowance.plan].fileBytes);
  if (noRoom.length === 0) return [t('limit.tooLarge.message', { most })];
  const all = [...fitting, ...tooLarge, ...noRoom];
  const [neededBytes, leftBytes] = [sum(all.map(({ size }) => size)), bytesLeft(allowance)];
  const [needed, left] = [formatBytes(neededBytes), formatBytes(leftBytes)];
  const wording = allowance.queuedBytes ? 'afterQueued' : 'message';
  return [
    t(`limit.noRoom.${wording}`, { count: all.length, needed, left }),
    // Rounded, the two would read as if the files fitted.
    needed === left ? t('limit.noRoom.short', { short: formatBytes(neededBytes - leftBytes) }) : '',
    tooLarge.length > 0 ? t('limit.tooLarge.also', { count: tooLarge.length, most }) : '',
  ];
}

export function overLimitQuestion(
  over: OverLimit,
): UploadQuestion<'upgrade' | 'rest' | 'trash' | 'wait'> {
  const { hub, workspace, allowance, areQueued } = over;
  const { fitting, tooLarge, noRoom } = over.files;
  const files = [...tooLarge, ...noRoom];
  const problem = noRoom.length > 0 ? 'noRoom' : 'tooLarge';
  const isOwner = workspace.role === 'owner';
  const couldFit = files.some(fitsSomePlan);
  const upgradable = couldFit && canUpgrade(workspace, allowance);
  const trash = problem === 'noRoom' ? fullestTrash(hub, workspace) : undefined;
  const { storageBytes, fileBytes } = PLAN_LIMITS.pro;
  const pro = { proStorage: formatBytes(storageBytes), proFile: formatBytes(fileBytes) };
  const sentences = [
    ...describeLimit(over),
    trash && t('limit.wayOut.trash', { size: formatBytes(trash.bytes) }),
    upgradable && t('limit.wayOut.pro', pro),
    couldFit && !isOwner && t('limit.wayOut.owner', { owner: workspace.ownerName }),
    !files.every(fitsSomePlan) && t('limit.wayOut.split', pro),
  ];
  const ways = {
    upgrade: upgradable && t('limit.upgrade'),
    rest: !areQueued && fitting.length > 0 && t('limit.uploadFitting', { count: fitting.length }),
    trash: isOwner && trash !== undefined && t('limit.openTrash'),
  };
  const mayWait = !areQueued && couldFit && !Object.values(ways).some(Boolean);
  return {
    icon: upgradable ? 'sparkles-outline' : 'server-outline',
    tone: upgradable ? 'accent' : 'warning',
    title: t(`limit.${problem}.title`, { count: files.length }),
    message: sentences.filter(Boolean).join(' '),
    files,
    filesNote: couldFit ? t('limit.waiting', { count: files.length }) : undefined,
    allowance: problem === 'noRoom' ? allowance : undefined,
    trashWorkspaceId: trash?.id,
    choices: { ...ways, wait: mayWait && t('limit.wait') },
  };
}

export function tooDeepQuestion(files: SourceFile[], others: number): UploadQuestion<'rest'> {
  const path = files[0]?.folders?.join(' › ') ?? '';
  return {
    icon: 'folder-outline',
    tone: 'warning',
    title: t('tooDeep.title'),
    message: t('tooDeep.message', { most: MAX_FOLDER_DEPTH, path }),
    files,
    choices: { rest: others > 0 && t('uploadTheRest', { count: others }) },
  };
}

export function twinsQuestion(
  how: Sameness,
  twins: Twins,
  folder: string,
): UploadQuestion<'skip' | 'keepBoth'> {
  const count = twins.fileIds.size;
  const [skip, keepBoth] = [t('twins.skip', { count }), t('twins.keepBoth')];
  return {
    icon: 'copy-outline',
    tone: 'accent',
    title: t(`twins.${how}.title`, { count }),
    message: t(`twins.${how}.message`, { count, folder }),
    files: [...twins.fileIds.keys()],
    twins,
    // Skipping a file that may differ could lose it.
    choices: how === 'unsure' ? { keepBoth, skip } : { skip, keepBoth },
  };
}

const sizeAndDate = ({ size, modifiedAt }: SourceFacts): string =>
  joinFacts(formatBytes(size), modifiedAt !== null && formatDateTime(modifiedAt));

/** `otherwise` is the main answer, which leaves the interrupted upload waiting for its own file. */
export function namesakesQuestion<Otherwise extends 'skip' | 'keepBoth'>(
  pairs: readonly Pair[],
  otherwise: Otherwise,
): UploadQuestion<Otherwise | 'replace'> {
  const count = pairs.length;
  const choices: UploadQuestion<Otherwise | 'replace'>['choices'] = {};
  choices[otherwise] = t(otherwise === 'skip' ? 'namesakes.skip' : 'namesakes.keepBoth', { count });
  choices.replace = t('namesakes.replace', { count });
  return {
    icon: 'help-circle-outline',
    tone: 'warning',
    title: t('namesakes.title', { count }),
    message: t('namesakes.message', { count }),
    files: pairs.map(({ file }) => file),
    details: pairs.map(({ upload, file }) =>
      t('namesakes.detail', { before: sizeAndDate(upload.source), now: sizeAndDate(file) }),
    ),
    choices,
  };
}

export function versionsQuestion(
  found: readonly NewVersion[],
  workspaceId: string,
): UploadQuestion<'versions' | 'newPhotos'> {
  const count = found.length;
  const kind = found[0]?.differs ? 'otherShots' : 'versions';
  const versions = t('versions.accept', { count });
  const newPhotos = t('versions.decline', { count });
  return {
    icon: 'swap-horizontal-outline',
    tone: kind === 'versions' ? 'accent' : 'warning',
    title: t(`${kind}.title`, { count }),
    message: t(`${kind}.message`, { count }),
    files: found.map(({ file }) => file),
    details: found.map(({ photo, differs }) =>
      differs ? t(`otherShots.${differs}`) : t('versions.detail', { name: photo.name }),
    ),
    twins: { workspaceId, fileIds: new Map(found.map(({ file, photo }) => [file, photo.id])) },
    choices: kind === 'versions' ? { versions, newPhotos } : { newPhotos, versions },
  };
}

export function looseQuestion(files: SourceFile[]): UploadQuestion<'byCaptureTime' | 'noSection'> {
  const count = files.length;
  return {
    icon: 'time-outline',
    tone: 'accent',
    title: t('loose.title', { count }),
    message: t('loose.message', { count }),
    files,
    choices: { byCaptureTime: t('loose.byCaptureTime'), noSection: t('loose.noSection') },
  };
}

export function sameShootQuestion(gallery: Gallery): UploadQuestion<'add' | 'another'> {
  const state = gallery.publishedAt === null ? 'draft' : 'published';
  return {
    icon: 'images-outline',
    tone: 'accent',
    title: t('sameShoot.title'),
    message: t(`sameShoot.${state}`, { title: isolated(gallery.title) }),
    files: [],
    choices: { add: t('sameShoot.add'), another: t('sameShoot.another') },
  };
}

export function whereOriginalsQuestion(): UploadQuestion<PickKind> {
  return {
    icon: 'cloud-upload-outline',
    tone: 'accent',
    title: t('awaited.finish'),
    message: t('awaited.where'),
    opensPicker: true,
    files: [],
    choices: {
      folder: t('findAgain.folder'),
      files: t('findAgain.files'),
      photos: t('findAgain.photos'),
    },
  };
}

export function photosDeniedQuestion(): UploadQuestion<'files' | 'settings'> {
  return {
    icon: 'images-outline',
    tone: 'warning',
    title: t('denied.title'),
    message: t(Platform.OS === 'android' ? 'denied.android' : 'denied.message'),
    files: [],
    choices: { files: t('denied.files'), settings: t('denied.settings') },
  };
}
