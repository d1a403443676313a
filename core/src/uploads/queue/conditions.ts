import type { Hold } from './snapshot';

export interface Conditions {
  online: boolean;
  /** False on mobile data when the person chose Wi-Fi only. */
  networkAllowed: boolean;
  wifiOnly: boolean;
  paused: boolean;
  /** The queue clears this itself when the server says that the session has ended. */
  signedIn: boolean;
  /** The server refuses this release. The queue is kept as it is, for the next one. */
  appTooOld: boolean;
  /** Android has refused or ended the foreground service. */
  mustStayOpen: boolean;
  /** The app is out of sight all the same. */
  pausedBySystem: boolean;
}

export const USUAL_CONDITIONS: Conditions = {
  online: true,
  networkAllowed: true,
  wifiOnly: false,
  paused: false,
  signedIn: true,
  appTooOld: false,
  mustStayOpen: false,
  pausedBySystem: false,
};

export function holdOf(conditions: Conditions): Hold | null {
  if (conditions.appTooOld) return 'appTooOld';
  if (!conditions.signedIn) return 'signedOut';
  if (conditions.paused) return 'paused';
  if (conditions.pausedBySystem) return 'system';
  if (!conditions.online) return 'offline';
  return conditions.networkAllowed ? null : 'wifi';
}
