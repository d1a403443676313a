import { accountsArea } from './accounts/routes';
import { activityArea } from './activity/routes';
import { audiencesArea } from './audiences/routes';
import { brandArea } from './brand/routes';
import { clientsArea } from './clients/routes';
import { exportingArea } from './exporting/routes';
import { galleriesArea } from './galleries/routes';
import { libraryArea } from './library/routes';
import { notificationsArea } from './notifications/routes';
import { operationsArea } from './operations/routes';
import { planArea } from './plan/routes';
import { presetsArea } from './presets/routes';
import { requestsArea } from './requests/routes';
import { restoringArea } from './restoring/routes';
import { reviewArea } from './review/routes';
import { sharingArea } from './sharing/routes';
import { signaturesArea } from './signatures/routes';
import { syncArea } from './sync/routes';
import { teamArea } from './team/routes';
import { trashArea } from './trash/routes';
import { uploadsArea } from './uploads/routes';
import { visitorsArea } from './visitors/routes';
import { watermarksArea } from './watermarks/routes';
import { workspacesArea } from './workspaces/routes';
import type { Area } from './area';

export const areas: Record<string, Area> = {
  accounts: accountsArea,
  team: teamArea,
  plan: planArea,
  workspaces: workspacesArea,
  library: libraryArea,
  sync: syncArea,
  trash: trashArea,
  uploads: uploadsArea,
  requests: requestsArea,
  sharing: sharingArea,
  galleries: galleriesArea,
  clients: clientsArea,
  visitors: visitorsArea,
  audiences: audiencesArea,
  brand: brandArea,
  watermarks: watermarksArea,
  presets: presetsArea,
  signatures: signaturesArea,
  activity: activityArea,
  review: reviewArea,
  exporting: exportingArea,
  notifications: notificationsArea,
  restoring: restoringArea,
  operations: operationsArea,
};

export const routes = Object.values(areas).flatMap((area) => area.routes);
export const jobs = Object.values(areas).flatMap((area) => area.jobs ?? []);
