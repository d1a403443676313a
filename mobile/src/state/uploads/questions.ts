import { MAX_FOLDER_DEPTH } from '@glassine/core/rules/depth';
import { PLAN_LIMITS } from '@glassine/core/rules/plans';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import type { SourceFile, SourceFacts } from '@glassine/core/uploads/picking/source';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../locales/i18n';
import type { Tone } from '../../theme';

const t = i18n.getFixedT(null, 'uploads');

export type Answer = 'upgrade' | 'rest' | 'all' | 'files' | 'settings';

/** Where picked files are already, which is where their pictures come from. */
interface Twins {
  workspaceId: string;
  fileIds: ReadonlyMap<SourceFacts, string>;
}

export interface UploadQuestion {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The files that it is about. */
  files: readonly SourceFacts[];
  twins?: Twins;
  allowance?: Allowance;
  /** The first is the main one. Closing the sheet answers null. */
  choices: Partial<Record<Answer, string | false>>;
}

export type Ask = (question: UploadQuestion) => Promise<Answer | null>;

export const canUpgrade = ({ role }: Workspace, { plan }: Pick<Allowance, 'plan'>): boolean =>
  role === 'owner' && plan === 'free';

export function overLimitQuestion(
  workspace: Workspace,
  allowance: Allowance,
  { tooLarge, noRoom, fitting }: Record<'tooLarge' | 'noRoom' | 'fitting', readonly SourceFacts[]>,
): UploadQuestion {
  const files = [...tooLarge, ...noRoom];
  const { fileBytes, storageBytes } = PLAN_LIMITS[allowance.plan];
  const problem = noRoom.length > 0 ? 'noRoom' : 'tooLarge';
  const upgradable = canUpgrade(workspace, allowance);
  const ownWayOut = upgradable ? 'pro' : problem;
  const words = {
    count: files.length,
    most: formatBytes(fileBytes),
    needed: formatBytes(files.reduce((sum, { size }) => sum + size, 0)),
    left: formatBytes(Math.max(0, storageBytes - allowance.storageUsed)),
    proStorage: formatBytes(PLAN_LIMITS.pro.storageBytes),
    proFile: formatBytes(PLAN_LIMITS.pro.fileBytes),
    owner: workspace.ownerName,
  };
  const wayOut = t(`limit.wayOut.${workspace.role === 'owner' ? ownWayOut : 'owner'}`, words);
  return {
    icon: upgradable ? 'sparkles-outline' : 'server-outline',
    tone: upgradable ? 'accent' : 'warning',
    title: t(`limit.${problem}.title`, words),
    message: `${t(`limit.${problem}.message`, words)} ${wayOut}`,
    files,
    allowance: problem === 'noRoom' ? allowance : undefined,
    choices: {
      upgrade: upgradable && t('limit.upgrade'),
      rest: fitting.length > 0 && t('uploadTheRest', { count: fitting.length }),
    },
  };
}

export function tooDeepQuestion(files: SourceFile[], others: number): UploadQuestion {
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

export function duplicatesQuestion(twins: Twins, folder: string): UploadQuestion {
  const count = twins.fileIds.size;
  return {
    icon: 'copy-outline',
    tone: 'accent',
    title: t('duplicates.title', { count }),
    message: t('duplicates.message', { count, folder }),
    files: [...twins.fileIds.keys()],
    twins,
    choices: { rest: t('duplicates.skip', { count }), all: t('duplicates.keepBoth') },
  };
}

export function photosDeniedQuestion(): UploadQuestion {
  return {
    icon: 'images-outline',
    tone: 'warning',
    title: t('denied.title'),
    message: t('denied.message'),
    files: [],
    choices: { files: t('denied.files'), settings: t('denied.settings') },
  };
}
