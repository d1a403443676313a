import type { ReactNode } from 'react';

export function UploadSettingsRow(): ReactNode {
  return null;
}
