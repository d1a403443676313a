import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform, Share } from 'react-native';
import { createNetwork } from '../../network';
import type { GeneralServices } from '../../types/general';
import { haptic } from './haptic';
import { openUrl } from './openUrl';
import { createStorage } from './storage';
import { views } from './views';

async function openStore(): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  await Linking.openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? 'itms-apps://apps.apple.com')
      : `https://play.google.com/store/apps/details?id=${android?.package}`,
  );
}

export function generalServices(serverUrl: string): GeneralServices {
  return {
    device: 'phone',
    serverUrl,
    storage: createStorage(),
    network: createNetwork((report) => {
      // NetInfo's reachability check would call a third party's host.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      NetInfo.addEventListener(({ isConnected, type }) =>
        report({
          online: isConnected !== false,
          wifi: isConnected === true && type !== 'cellular',
        }),
      );
    }),
    updater: { update: openStore, claimUnasked: () => false },
    copyText: async (text) => void (await setStringAsync(await text)),
    shareText: async (message) => (await Share.share({ message })).action === Share.sharedAction,
    openUrl,
    openSettings: () => Linking.openSettings(),
    takeBack: null,
    warnBeforeLeaving: null,
    haptic,
    applyAppearance(choice, pageColor) {
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
      void setBackgroundColorAsync(pageColor);
    },
    views,
  };
}
