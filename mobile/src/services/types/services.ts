import type { AccountsServices } from './accounts';
import type { DownloadsServices } from './downloads';
import type { ExportOutlets } from './exporting';
import type { GeneralServices } from './general';
import type { KeptStorage } from './kept';
import type { Desktop } from './library';
import type { MessagesServices } from './messages';
import type { Push } from './notifications';
import type { Billing } from './plan';
import type { PreviewsServices } from './previews';
import type { SignaturesServices } from './signatures';
import type { UploadsServices } from './uploads';
import type { ViewerServices } from './viewer';

/** Everything that differs between a phone and a browser. An entry point builds it. */
export type Services = GeneralServices &
  AccountsServices &
  UploadsServices &
  PreviewsServices &
  DownloadsServices &
  ViewerServices &
  MessagesServices &
  SignaturesServices & {
    /** Null on a phone. */
    desktop: Desktop | null;
    exportOutlets: ExportOutlets;
    keptStorage: KeptStorage;
    push: Push;
    /** Null in a browser, where there is no store to buy from. */
    billing: Billing | null;
  };
