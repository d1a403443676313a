import type { KeyRisk } from '../../types/accounts';

interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

/** How Safari, and every browser on an iPhone or iPad, installs a site. An iPad says it is a Mac. */
function installStepsOf({ userAgent, maxTouchPoints }: Navigator): KeyRisk['install'] {
  if (!userAgent.includes('Mac OS X')) return null;
  return maxTouchPoints > 0 ? 'homeScreen' : 'dock';
}

/** Call it as the page loads, since Chromium makes its offer to install the app only once. */
export function createAskToKeepKey(): () => Promise<KeyRisk | null> {
  let offer: InstallOffer | undefined;
  let answer: Promise<boolean> | undefined;
  addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer));

  async function install(): Promise<void> {
    const prompting = offer?.prompt();
    offer = answer = undefined;
    await prompting;
  }

  return async () => {
    // Firefox puts the question to the person, so it is asked once in a page's life.
    answer ??= navigator.storage?.persist().catch(() => false);
    if (await answer) return null;
    const isWebKit = navigator.vendor.startsWith('Apple');
    if (!isWebKit) return { erasedWhen: 'spaceIsShort', install: offer ? install : null };
    // WebKit spares an installed app, whatever it answers.
    if (matchMedia('(display-mode: standalone)').matches) return null;
    return { erasedWhen: 'unused', install: installStepsOf(navigator) };
  };
}
