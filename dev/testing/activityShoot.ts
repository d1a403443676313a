import { listActivity, type ActivityEntry } from '@glassine/core/api/contracts/activity';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import type { Account } from '@glassine/core/accounts/account';
import type { SelectionLimits } from '@glassine/core/activity/selectionRules';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { newsOf } from './rows';
import type { Service } from './service';
import { publishGallery } from './sharing';
import { addFiles, newStudio } from './sharingStudio';

export type Shoot = Awaited<ReturnType<typeof publishGallery>> & {
  open: OpenWorkspace;
  owner: Account;
  photos: string[];
};

/** A new studio with a published gallery of tiny files. */
export async function publishShoot(
  service: Service,
  count = 3,
  limits: Partial<SelectionLimits> = {},
): Promise<Shoot> {
  const open = await newStudio(service);
  const files = await addFiles(
    open,
    Array.from({ length: count }, (_, index) => `DSC_${index + 1}.jpg`),
  );
  const photos = files.map(({ id }) => id);
  const published = await publishGallery(open, {
    title: 'Dolomites campaign',
    itemIds: photos,
    ...limits,
  });
  return { ...published, open, owner: open.account, photos };
}

export const feedOf = async ({ api }: Account): Promise<ActivityEntry[]> =>
  (await api.call(listActivity, { query: {} })).entries.filter(isReadable);

export const unreadOf = async (account: Account): Promise<number> =>
  (await newsOf(account)).subjects.reduce((sum, { unread }) => sum + unread, 0);
