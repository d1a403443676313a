// For a page whose release the server has refused as too old.
import { VERSION } from '../version';

const RELOADED_FROM = 'glassine.reloadedFrom';

const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=radio], [type=range])';
const FORM_IN_DIALOG =
  ':is(dialog[open], [role=dialog]) :is(input, textarea, canvas, [role=switch], [role=checkbox])';

interface Page extends EventTarget {
  document: { querySelectorAll(selector: string): ArrayLike<object> };
  sessionStorage: { getItem(key: string): string | null; setItem(key: string, to: string): void };
}

function holdsWork(page: Page): boolean {
  const all = (selector: string): object[] => Array.from(page.document.querySelectorAll(selector));
  return (
    // Uploads and downloads object to this, as they do to closing the tab.
    !page.dispatchEvent(new Event('beforeunload', { cancelable: true })) ||
    all(FORM_IN_DIALOG).length > 0 ||
    all(TEXT_FIELDS).some((field) => 'value' in field && field.value !== '') ||
    all('video').some((video) => 'paused' in video && !video.paused)
  );
}

/**
 * Whether the page may reload without asking. It is true at most once for a tab and a release, so a
 * cache that serves the same release again cannot make a loop.
 */
export function claimUnaskedReload(page: Page): boolean {
  try {
    if (holdsWork(page) || page.sessionStorage.getItem(RELOADED_FROM) === VERSION) return false;
    page.sessionStorage.setItem(RELOADED_FROM, VERSION);
    return true;
  } catch {
    // Site data is blocked, so nothing would outlive the reload, not even this mark.
    return false;
  }
}
