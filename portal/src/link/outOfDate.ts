import { claimUnaskedReload } from '@glassine/core/browser/reloading';
import { toast } from '../kit/toast';
import { common } from '#words/common';

export const reload = (): void => location.reload();

/** Part of the first script, since a server that refuses this release may lack its other files. */
export function leaveOldRelease(): void {
  if (claimUnaskedReload(window)) reload();
  else toast(common.outOfDate, { action: { label: common.reload, run: reload } });
}
