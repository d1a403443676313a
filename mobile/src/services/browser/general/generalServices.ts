import { warnBeforeLeaving } from '@glassine/core/browser/leaving';
import { claimUnaskedReload } from '@glassine/core/browser/reloading';
import { isCancellation } from '@glassine/core/cancelling';
import { createNetwork } from '../../network';
import type { GeneralServices, NetworkState } from '../../types/general';
import { Blurhash } from './Blurhash';
import { DatePicker } from './DatePicker';
import { Menu } from './Menu';
import { reloadWithNewRelease } from './page';
import { createStorage } from './storage';
import { createTakeBack } from './takeBack';
import { TileImage } from './TileImage';
import { TopLayer } from './TopLayer';
import { WebView } from './WebView';

// NetInfo's browser build misses the online and offline events wherever `connection` exists.
function watchNetwork(report: (state: NetworkState) => void): void {
  const { connection } = navigator as { connection?: EventTarget & { type?: string } };
  const read = (): void =>
    report({ online: navigator.onLine, wifi: connection?.type !== 'cellular' });
  addEventListener('online', read);
  addEventListener('offline', read);
  connection?.addEventListener('change', read);
  read();
}

async function copyText(text: string | Promise<string>): Promise<void> {
  // Firefox has had it only since version 127, and allows a late write.
  if (!window.ClipboardItem) return navigator.clipboard.writeText(await text);
  const blob = Promise.resolve(text).then((words) => new Blob([words], { type: 'text/plain' }));
  // If the text does not come, its own failure says why, and the clipboard's does not.
  await Promise.all([blob, navigator.clipboard.write([new ClipboardItem({ 'text/plain': blob })])]);
}

async function shareText(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}

export function generalServices(serverUrl: string): GeneralServices {
  return {
    device: 'browser',
    serverUrl,
    storage: createStorage(),
    network: createNetwork(watchNetwork),
    updater: { update: reloadWithNewRelease, claimUnasked: () => claimUnaskedReload(window) },
    copyText,
    shareText: 'share' in navigator ? shareText : null,
    openUrl: async (url) => void open(url, '_blank', 'noopener'),
    openSettings: null,
    takeBack: createTakeBack(),
    warnBeforeLeaving: () => warnBeforeLeaving(window),
    haptic: () => undefined,
    applyAppearance(choice, pageColor) {
      const { style } = document.documentElement;
      style.colorScheme = choice === 'system' ? 'light dark' : choice;
      style.backgroundColor = pageColor;
      document.querySelector('meta[name="theme-color"]')?.setAttribute('content', pageColor);
    },
    views: { Menu, DatePicker, WebView, Blurhash, TileImage, TopLayer },
  };
}
