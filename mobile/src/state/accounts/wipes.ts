import { MARKER_STORAGE_KEY } from '@glassine/core/activity/ownerMarker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../services/types/services';

/** All that outlasts a restart is here, since a browser may sign out before the areas have loaded. */
const wipes: ((services: Services) => unknown)[] = [
  ({ storage }) => storage.clear(),
  ({ keptStorage }) => keptStorage.clear(),
  ({ downloads }) => downloads.wipe(),
  ({ uploader }) => uploader.wipe?.(),
  ({ push }) => push.setBadge(0),
  ({ push }) => push.unregister(),
  // The next person at this browser may be a client.
  () => AsyncStorage.removeItem(MARKER_STORAGE_KEY),
];

/**
 * For what an area keeps in a module's memory. Call it at module level: a wipe also runs when someone
 * signs out from the lock screen, where no provider has mounted.
 */
export function onSignOut(wipe: () => void): void {
  wipes.push(wipe);
}

/** One that fails does not stop the rest. All of them run again at each signed-out start. */
export async function wipeDevice(services: Services): Promise<void> {
  await Promise.allSettled(wipes.map(async (wipe) => wipe(services)));
}
