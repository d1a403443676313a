import { accountsRoutes, type AccountsParams } from '../screens/accounts/routes';
import { activityRoutes, type ActivityParams } from '../screens/activity/routes';
import { brandRoutes, type BrandParams } from '../screens/brand/routes';
import { clientsRoutes, type ClientsParams } from '../screens/clients/routes';
import { exportingRoutes, type ExportingParams } from '../screens/exporting/routes';
import { galleriesRoutes, type GalleriesParams } from '../screens/galleries/routes';
import { keptRoutes, type KeptParams } from '../screens/kept/routes';
import { notificationsRoutes, type NotificationsParams } from '../screens/notifications/routes';
import { planRoutes, type PlanParams } from '../screens/plan/routes';
import { presetsRoutes, type PresetsParams } from '../screens/presets/routes';
import { requestsRoutes, type RequestsParams } from '../screens/requests/routes';
import { restoringRoutes, type RestoringParams } from '../screens/restoring/routes';
import { sharingRoutes, type SharingParams } from '../screens/sharing/routes';
import { signaturesRoutes, type SignaturesParams } from '../screens/signatures/routes';
import { teamRoutes, type TeamParams } from '../screens/team/routes';
import { trashRoutes, type TrashParams } from '../screens/trash/routes';
import type { Routes } from './types';

export type PageParams = AccountsParams &
  ActivityParams &
  BrandParams &
  ClientsParams &
  ExportingParams &
  GalleriesParams &
  KeptParams &
  NotificationsParams &
  PlanParams &
  PresetsParams &
  RequestsParams &
  RestoringParams &
  SharingParams &
  SignaturesParams &
  TeamParams &
  TrashParams;

/** Every screen that is pushed over the tabs. */
export const pages: Routes<PageParams> = {
  ...accountsRoutes,
  ...activityRoutes,
  ...brandRoutes,
  ...clientsRoutes,
  ...exportingRoutes,
  ...galleriesRoutes,
  ...keptRoutes,
  ...notificationsRoutes,
  ...planRoutes,
  ...presetsRoutes,
  ...requestsRoutes,
  ...restoringRoutes,
  ...sharingRoutes,
  ...signaturesRoutes,
  ...teamRoutes,
  ...trashRoutes,
};
