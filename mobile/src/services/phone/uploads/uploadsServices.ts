import { ignoreFailure } from '@glassine/core/pacing';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { ServiceFactory } from '../../types/general';
import type { UploadsServices } from '../../types/uploads';
import { foregroundService } from './foregroundService';
import { pickers } from './pickers';
import { copiesFolder, phoneSources } from './sources';
import { backgroundSession, partsFolder, phoneTransfer } from './transfer';

let wakings = 0;

/** Each caller has a tag of its own, so that an export's end lets no upload sleep. A refusal stops neither. */
function keepAwake(): () => void {
  const tag = `transfer-${++wakings}`;
  const waking = activateKeepAwakeAsync(tag).catch(ignoreFailure);
  return () => void waking.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
}

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({
  uploader: {
    pick: (kind) => pickers[kind](),
    sources: phoneSources,
    transfer: phoneTransfer,
    ...(Platform.OS === 'ios' ? { backgroundSession } : { foregroundService }),
    keepAwake,
    async notify(title, body) {
      if (!(await getPermissionsAsync()).granted) return;
      await scheduleNotificationAsync({ content: { title, body }, trigger: null });
    },
    wipe() {
      for (const folder of [copiesFolder(), partsFolder()]) if (folder.exists) folder.delete();
    },
  },
});
