import { wholeLibrary } from '@glassine/core/library/placeItems';
import { compareNames } from '@glassine/core/library/sortItems';
import { isSystemFile, type SourceFile } from '@glassine/core/uploads/picking/source';
import {
  findDuplicates,
  findQueued,
  findTooDeep,
  nameEntries,
} from '@glassine/core/uploads/picking/placeFiles';
import { libraryAddress } from '@glassine/core/uploads/picking/librarySource';
import { sortByLimits, type Allowance } from '@glassine/core/uploads/picking/limits';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { withoutRepeats } from '@glassine/core/uploads/picking/pickedAgain';
import type { Upload } from '@glassine/core/uploads/queue/upload';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import type { Services } from '../../services/types/services';
import { duplicatesQuestion, overLimitQuestion, tooDeepQuestion, type Ask } from './questions';

interface Intake {
  services: Services;
  queue: UploadQueue;
  open: OpenWorkspace;
  folderId: string | null;
  /** Unknown when offline in someone else's workspace, which leaves the check to the server. */
  allowance: Promise<Allowance | undefined>;
  ask: Ask;
}

type Check = (intake: Intake, files: SourceFile[]) => Promise<SourceFile[]>;

function without(files: SourceFile[], unwanted: SourceFile[]): SourceFile[] {
  const set = new Set(unwanted);
  return files.filter((file) => !set.has(file));
}

const pathOf = ({ folders = [], name }: SourceFile): string => [...folders, name].join('/');

const labelOf = ({ open, folderId }: Intake): string =>
  open.library.path(folderId).at(-1)?.name ?? open.workspace.name;

/** Whatever is copied from a Library was wanted once already. */
const isUnwanted = (file: SourceFile): boolean => isSystemFile(file) && !libraryAddress(file);

const dropSystemFiles: Check = async (_intake, files) => {
  const wanted = files.filter((file) => !isUnwanted(file));
  return wanted.sort((one, other) => compareNames(pathOf(one), pathOf(other)));
};

const boundHere = ({ open, queue }: Intake): Upload[] =>
  queue
    .snapshot()
    .batches.flatMap(({ targetId, uploads }) => (targetId === open.workspace.id ? uploads : []));

const alreadyQueued = (intake: Intake, files: SourceFile[]): ReturnType<typeof findQueued> =>
  findQueued(intake.open.library, intake.folderId, files, boundHere(intake));

/** After a reload, people tend to upload the same folder again rather than press Choose again. */
const resumeLost: Check = async (intake, files) => {
  const { queue, open } = intake;
  const lost = alreadyQueued(intake, files).filter(({ upload }) => queue.lacksSource(upload));
  for (const { upload, file } of lost) queue.retryWith(upload.id, file);
  // What the same batch has delivered needs no question.
  const resumed = new Set(lost.map(({ upload }) => upload.batchId));
  const delivered = boundHere(intake).filter(
    ({ batchId, fileId }) => resumed.has(batchId) && open.library.get(fileId),
  );
  const taken = lost.map(({ file }) => file);
  return withoutRepeats(delivered, without(files, taken));
};

const checkDepth: Check = async ({ open, folderId, ask }, files) => {
  const deep = findTooDeep(open.library, folderId, files);
  if (deep.length === 0) return files;
  const rest = without(files, deep);
  return (await ask(tooDeepQuestion(deep, rest.length))) ? rest : [];
};

const checkDuplicates: Check = async (intake, files) => {
  const { open, folderId, services, ask } = intake;
  const fileIds = await findDuplicates(open.library, folderId, files, services.previews);
  for (const { file, upload } of alreadyQueued(intake, files)) fileIds.set(file, upload.fileId);
  if (fileIds.size === 0) return files;
  const twins = { workspaceId: open.workspace.id, fileIds };
  const answer = await ask(duplicatesQuestion(twins, labelOf(intake)));
  if (answer === 'all') return files;
  return answer ? without(files, [...fileIds.keys()]) : [];
};

const checkLimits: Check = async (intake, files) => {
  const allowance = await intake.allowance;
  if (!allowance) return files;
  const sorted = sortByLimits(allowance, files);
  if (sorted.fitting.length === files.length) return files;
  const answer = await intake.ask(overLimitQuestion(intake.open.workspace, allowance, sorted));
  return answer === 'rest' ? sorted.fitting : [];
};

function enqueue(intake: Intake, files: SourceFile[]): Promise<string> {
  const { open, folderId, queue } = intake;
  const entries = nameEntries(open.library, folderId, files, boundHere(intake));
  queue.dismissEnded();
  return queue.add({ targetId: open.workspace.id, label: labelOf(intake) }, entries);
}

/** Queues what passes the checks as one batch and gives its id. Nothing is encrypted before then. */
export async function takeIn(intake: Intake, picked: SourceFile[]): Promise<string | null> {
  // Offline, names and depths are judged from as much of the index as this device has.
  await Promise.allSettled([wholeLibrary(intake.open)]);
  const fresh = await resumeLost(intake, picked);
  let queued: SourceFile[] = [];
  try {
    if (picked.every(isUnwanted)) toast.info(i18n.t('uploads:nothingToUpload'));
    let files = fresh;
    for (const check of [dropSystemFiles, checkDepth, checkDuplicates, checkLimits]) {
      files = await check(intake, files);
      if (files.length === 0) return null;
    }
    const batchId = await enqueue(intake, files);
    queued = files;
    return batchId;
  } finally {
    for (const file of without(fresh, queued)) intake.services.uploader.sources.release(file);
  }
}
