import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { FolderView } from './FolderView';
import type { FolderParams } from './routes';

export function FolderScreen({ route: { params } }: ScreenProps<FolderParams>): ReactNode {
  const folderId = params?.folderId ?? null;
  // The key keeps one folder's selection and scroll position from passing to the next.
  return <FolderView key={folderId} folderId={folderId} revealId={params?.itemId} />;
}
