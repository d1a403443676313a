import { cancellation } from '@glassine/core/cancelling';
import { Directory } from 'expo-file-system';

export const pickFolder = (): Promise<Directory> =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    throw error.code?.endsWith('_CANCELLED') ? cancellation() : error;
  });
