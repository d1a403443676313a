import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as MailComposer from 'expo-mail-composer';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform, Share } from 'react-native';
import { mailtoUrl } from '../../mailto';
import { createNetwork } from '../../network';
import type { GeneralServices, MailDraft } from '../../types/general';
import { haptic } from './haptic';
import { openUrl } from './openUrl';
import { createStorage } from './storage';
import { views } from './views';

async function composeMail(draft: MailDraft): Promise<boolean> {
  // iOS offers its composer only to people who use Apple's Mail.
  if (!(await MailComposer.isAvailableAsync())) {
    await Linking.openURL(mailtoUrl(draft));
    return true;
  }
  const { to: recipients, bcc: bccRecipients, ...words } = draft;
  const { status } = await MailComposer.composeAsync({ recipients, bccRecipients, ...words });
  return status !== MailComposer.MailComposerStatus.CANCELLED;
}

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
    composeMail,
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
