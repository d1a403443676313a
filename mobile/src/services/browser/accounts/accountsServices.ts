import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Modal } from 'react-native';
import { promptIdentity } from '../../promptIdentity';
import type { AccountsServices } from '../../types/accounts';
import type { ServiceFactory } from '../../types/general';
import { nameBrowser } from './deviceName';
import { createAskToKeepKey } from './keepKey';
import { createKeyStore } from './keyStore';
import { createKitOutlets } from './kitOutlets';
import { primitives } from './primitives';

const nothingToUndo = (): void => undefined;

export const accountsServices: ServiceFactory<AccountsServices> = ({ network }) => {
  // In the sign-in pop-up, this hands the answer to the window that opened it.
  maybeCompleteAuthSession();
  return {
    primitives,
    transport: { ...axiosTransport, isOnline: () => network.current().online },
    keyStore: createKeyStore(),
    askToKeepKey: createAskToKeepKey(),
    deviceName: nameBrowser(navigator.userAgent),
    promptIdentity,
    kitOutlets: createKitOutlets(),
    blockScreenshots: () => nothingToUndo,
    hideInAppSwitcher: () => nothingToUndo,
    Cover: Modal,
    AppleButton: null,
    WelcomeAccessory: null,
  };
};
