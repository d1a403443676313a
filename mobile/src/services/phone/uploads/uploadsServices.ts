import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { ServiceFactory } from '../../types/general';
import type { UploadsServices } from '../../types/uploads';
import { foregroundService } from './foregroundService';
import { pickers } from './pickers';
import { copiesFolder, phoneSources } from './sources';
import { backgroundSession, partsFolder, phoneTransfer } from './transfer';

const AWAKE_TAG = 'uploads';

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({
  uploader: {
    pick: (kind) => pickers[kind](),
    sources: phoneSources,
    transfer: phoneTransfer,
    ...(Platform.OS === 'ios' ? { backgroundSession } : { foregroundService }),
    keepAwake() {
      void activateKeepAwakeAsync(AWAKE_TAG);
      return () => void deactivateKeepAwake(AWAKE_TAG);
    },
    async notify(title, body) {
      if (!(await getPermissionsAsync()).granted) return;
      await scheduleNotificationAsync({ content: { title, body }, trigger: null });
    },
    wipe() {
      for (const folder of [copiesFolder(), partsFolder()]) if (folder.exists) folder.delete();
    },
  },
});
