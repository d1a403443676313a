import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

function blockCapture(reason: string): () => void {
  void ScreenCapture.preventScreenCaptureAsync(reason);
  return () => void ScreenCapture.allowScreenCaptureAsync(reason);
}

export const blockScreenshots = (): (() => void) => blockCapture('phrase');

export function hideInAppSwitcher(): () => void {
  // Android has one flag for both screenshots and its list of recent apps.
  if (Platform.OS === 'android') return blockCapture('switcher');
  void ScreenCapture.enableAppSwitcherProtectionAsync(1);
  return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
}
