import { TEXT_ONLY } from '@glassine/core/messages/drafts';
import { mailtoUrl } from '../../mailto';
import type { MessagesServices } from '../../types/messages';

export const messagesServices: MessagesServices = {
  composerAbilities: async () => TEXT_ONLY,
  async composeMail(draft) {
    const url = mailtoUrl(draft);
    // Long after a press, as after a slow upload, the browser would block the window.
    if (!navigator.userActivation.isActive) return false;
    open(url, '_blank', 'noopener');
    return true;
  },
  async copyRichText(html, text) {
    const flavours = Object.entries({ 'text/html': html, 'text/plain': text });
    const blobs = flavours.map(([type, content]) => [type, new Blob([content], { type })]);
    await navigator.clipboard.write([new ClipboardItem(Object.fromEntries(blobs))]);
  },
};
