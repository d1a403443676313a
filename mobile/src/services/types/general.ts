import type { NetworkState } from '@glassine/core/background/scheduler';
import type { Views } from './views';

/** Bytes kept on this device and out of its backups. Callers encrypt what they put here. */
export interface LocalStorage {
  get(key: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  set(key: string, value: Uint8Array): Promise<void>;
  delete(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  clear(): Promise<void>;
}

export type { NetworkState };

export interface Network {
  /** The same object until the state changes. */
  current(): NetworkState;
  subscribe(listener: (state: NetworkState) => void): () => void;
}

export type Haptic = 'light' | 'medium' | 'selection' | 'success' | 'error';

interface Updater {
  /** Opens the app's page in its store, or reloads a browser with the server's release. */
  update(): Promise<void>;
  /** True, once, if updating now needs no question because it would lose nothing. */
  claimUnasked(): boolean;
}

export type TakeBack = (onBack: () => void) => () => void;

export interface GeneralServices {
  device: 'phone' | 'browser';
  /** The origin of the API and of clients' links, with no trailing slash. */
  serverUrl: string;
  storage: LocalStorage;
  network: Network;
  updater: Updater;
  /** Call it inside the press, as Safari requires, with a promise if the text has yet to come. */
  copyText(text: string | Promise<string>): Promise<void>;
  /** Opens the system's share sheet, and gives false if that is cancelled. Null where there is none. */
  shareText: ((text: string) => Promise<boolean>) | null;
  /** Opens a web page over the app, or in a new tab. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's Settings. Null in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Takes the browser's Back button until it is undone. Null on a phone, where modals take it. */
  takeBack: TakeBack | null;
  /** Has the browser ask before the tab is closed or reloaded, until undone. Null on a phone. */
  warnBeforeLeaving: (() => () => void) | null;
  haptic(kind: Haptic): void;
  /** Matches what the system draws (menus, pickers, scroll bars, the window) to the app. */
  applyAppearance(choice: 'system' | 'light' | 'dark', pageColor: string): void;
  views: Views;
}

export type ServiceFactory<AreaServices> = (general: GeneralServices) => AreaServices;
