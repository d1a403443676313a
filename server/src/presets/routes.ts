import { getLetterhead, getPresets, putPresets } from '@glassine/core/api/contracts/presets';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireRole } from '../workspaces/access';
import { letterheadOf, presetsOf, writePresets } from './presets';

export const presetsArea: Area = {
  routes: [
    route(getPresets, async ({ db }, { caller, params }) => {
      await requireRole(db, caller, params.id, 'editor');
      return presetsOf(db, params.id);
    }),
    route(putPresets, ({ db }, { caller, body }) =>
      writePresets(db, caller.userId, body).then(done),
    ),
    route(getLetterhead, async (ctx, { caller, params }) => {
      await requireRole(ctx.db, caller, params.id, 'editor');
      return letterheadOf(ctx, params.id);
    }),
  ],
};
