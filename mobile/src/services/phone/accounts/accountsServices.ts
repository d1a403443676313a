import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { promptIdentity } from '../../promptIdentity';
import type { AccountsServices } from '../../types/accounts';
import type { ServiceFactory } from '../../types/general';
import { AppleButton } from './AppleButton';
import { Cover } from './Cover';
import { keyStore } from './keyStore';
import { kitOutlets, removeKitFiles } from './kitOutlets';
import { primitives } from './primitives';
import { blockScreenshots, hideInAppSwitcher } from './privacy';
import { transport } from './transport';

export const accountsServices: ServiceFactory<AccountsServices> = ({ network }) => {
  // The last run may have been ended while it was sharing a kit.
  removeKitFiles();
  return {
    primitives,
    transport: { ...transport, isOnline: () => network.current().online },
    keyStore,
    askToKeepKey: null,
    deviceName: modelName ?? '',
    promptIdentity,
    AppleButton: Platform.OS === 'ios' ? AppleButton : null,
    kitOutlets,
    blockScreenshots,
    hideInAppSwitcher,
    Cover,
    WelcomeAccessory: null,
  };
};
