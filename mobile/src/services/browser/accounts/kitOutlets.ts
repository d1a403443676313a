import type { Bytes } from '@glassine/core/bytes';
import { isCancellation } from '@glassine/core/cancelling';
import { MINUTE } from '@glassine/core/clock';
import type { AccountsServices } from '../../types/accounts';

const toFile = (name: string, pdf: Bytes): File =>
  new File([pdf], name, { type: 'application/pdf' });

async function save(name: string, pdf: Bytes): Promise<void> {
  const href = URL.createObjectURL(toFile(name, pdf));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

function share(name: string, pdf: Bytes): Promise<void> {
  return navigator.share({ files: [toFile(name, pdf)] }).catch((error: unknown) => {
    if (!isCancellation(error)) throw error;
  });
}

export function createKitOutlets(): AccountsServices['kitOutlets'] {
  const files = [toFile('kit.pdf', new Uint8Array())];
  return 'canShare' in navigator && navigator.canShare({ files }) ? { save, share } : { save };
}
