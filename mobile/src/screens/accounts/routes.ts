import type { Routes } from '../../navigation/types';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EmergencyKitScreen } from './kit/EmergencyKitScreen';
import { LockScreen } from './LockScreen';

export type AccountsParams = Record<
  'Lock' | 'EmergencyKit' | 'Devices' | 'DeleteAccount',
  undefined
>;

export const accountsRoutes: Routes<AccountsParams> = {
  Lock: { screen: LockScreen, path: 'settings/lock' },
  EmergencyKit: { screen: EmergencyKitScreen, path: 'settings/emergency-kit' },
  Devices: { screen: DevicesScreen, path: 'settings/devices' },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'settings/delete-account' },
};
