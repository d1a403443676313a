import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { isLocked } from '../../../components/lock';

/** Unless a browser is named, Android hands one of our links back to this app. */
async function androidBrowser(): Promise<string> {
  const found = await getCustomTabsSupportingBrowsersAsync();
  const browser =
    found.preferredBrowserPackage ?? found.defaultBrowserPackage ?? found.browserPackages[0];
  if (!browser) throw new Error('This phone has no browser');
  return browser;
}

export async function openUrl(url: string): Promise<void> {
  if (Platform.OS === 'android') {
    await openBrowserAsync(url, { browserPackage: await androidBrowser() });
  } else {
    // The lock screen would cover a browser inside the app. iOS gives an app's own links to Safari.
    await (isLocked() ? Linking.openURL(url) : openBrowserAsync(url));
  }
}
