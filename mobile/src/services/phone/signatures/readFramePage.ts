import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The page that `npm run build:phone -w portal` makes. It is an asset, to keep it out of Hermes. */
export async function readFramePage(): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- How Metro is told of an asset.
  const asset = Asset.fromModule(require('../../../../generated/pdf.html'));
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).text();
}
