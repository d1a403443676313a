import type { Bytes } from '@glassine/core/bytes';
import { MINUTE } from '@glassine/core/clock';
import { createNamer } from '@glassine/core/rules/names';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { AccountsServices } from '../../types/accounts';
import { namesIn } from '../general/pickFolder';

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

/** Android's share sheet and printer return before the other app has read the file. */
const HANDOVER_MS = 2 * MINUTE;

const folder = (): Directory => new Directory(Paths.cache, 'emergency-kit');

export function removeKitFiles(): void {
  if (folder().exists) folder().delete();
}

async function handOver(
  name: string,
  pdf: Bytes,
  give: (uri: string) => Promise<void>,
): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(pdf);
  await give(file.uri).finally(() => setTimeout(removeKitFiles, HANDOVER_MS));
}

/** Closing the folder picker or the print sheet is reported as an error. */
function unlessDismissed(error: { code?: string }): void {
  if (!/CANCEL|PRINT_INCOMPLETE/.test(error.code ?? '')) throw error;
}

/** iOS refuses a name that is taken, as by an earlier kit. */
function saveIn(chosen: Directory, name: string, pdf: Bytes): void {
  const freeName = createNamer(namesIn(chosen));
  chosen.createFile(freeName(name), PDF.mimeType).write(pdf);
}

export const kitOutlets: AccountsServices['kitOutlets'] = {
  save: (name, pdf) =>
    Directory.pickDirectoryAsync().then((chosen) => saveIn(chosen, name, pdf), unlessDismissed),
  share: (name, pdf) => handOver(name, pdf, (uri) => shareAsync(uri, PDF)),
  print: (name, pdf) => handOver(name, pdf, (uri) => printAsync({ uri }).catch(unlessDismissed)),
};
