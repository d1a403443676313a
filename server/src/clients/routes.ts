import { patchClients, putDismissals } from '@glassine/core/api/contracts/clients';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { saveClients } from './clients';
import { saveDismissals } from './dismissals';

export const clientsArea: Area = {
  routes: [
    route(patchClients, (ctx, { caller, params, body }) =>
      saveClients(ctx, caller, params.id, body).then(done),
    ),
    route(putDismissals, (ctx, { caller, params, body }) =>
      saveDismissals(ctx, caller, params.id, body.dismissals).then(done),
    ),
  ],
};
