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

const areas: Area[] = [
  accountsArea,
  teamArea,
  planArea,
  workspacesArea,
  libraryArea,
  syncArea,
  trashArea,
  uploadsArea,
  requestsArea,
  sharingArea,
  galleriesArea,
  clientsArea,
  visitorsArea,
  audiencesArea,
  brandArea,
  watermarksArea,
  presetsArea,
  signaturesArea,
  activityArea,
  reviewArea,
  exportingArea,
  notificationsArea,
  restoringArea,
  operationsArea,
];

export const routes = areas.flatMap((area) => area.routes);
export const jobs = areas.flatMap((area) => area.jobs ?? []);
