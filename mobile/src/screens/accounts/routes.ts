import type { Routes } from '../../navigation/types';
import { DevicesScreen } from './DevicesScreen';
import { EraseAccountScreen } from './EraseAccountScreen';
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
  DeleteAccount: { screen: EraseAccountScreen, path: 'settings/delete-account' },
};
