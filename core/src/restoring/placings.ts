import { allPages } from '../api/contracts/paging';
import { listPlacings, type Placing } from '../api/contracts/restoring';
import type { TaskDevice } from '../background/tasks';
import type { OpenWorkspace } from '../workspaces/openWorkspace';

/** The account's own workspaces that have any, each with its placings, oldest first. */
export async function placingsByWorkspace({
  account,
  hub,
}: TaskDevice): Promise<Map<OpenWorkspace, Placing[]>> {
  await hub.refresh();
  const found = new Map<OpenWorkspace, Placing[]>();
  for (const { id } of hub.workspaces.filter(({ role }) => role === 'owner')) {
    const placings = await allPages('placings', (query) =>
      account.api.call(listPlacings, { params: { id }, query }),
    );
    const open = placings.length > 0 && hub.open(id);
    if (open) found.set(open, placings);
  }
  return found;
}
