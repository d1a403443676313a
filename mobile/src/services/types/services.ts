import type { AccountsServices } from './accounts';
import type { DownloadsServices } from './downloads';
import type { GeneralServices } from './general';
import type { LibraryServices } from './library';
import type { NotificationsServices } from './notifications';
import type { PlanServices } from './plan';
import type { PreviewsServices } from './previews';
import type { SignaturesServices } from './signatures';
import type { UploadsServices } from './uploads';
import type { ViewerServices } from './viewer';

/** Everything that differs between a phone and a browser. An entry point builds it. */
export type Services = GeneralServices &
  AccountsServices &
  LibraryServices &
  UploadsServices &
  PreviewsServices &
  DownloadsServices &
  ViewerServices &
  SignaturesServices &
  NotificationsServices &
  PlanServices;
