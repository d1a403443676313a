import type { FileItem } from '@glassine/core/library/item';
import { createContext, type ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { useProvided } from '../../useProvided';

export interface ViewerAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** Any other action runs once the viewer has closed. */
  keepsOpen?: boolean;
  onSelect(): void;
}

/** More about the file on show, such as its comments, docked beside it, with a button of its own. */
export interface ViewerPanel {
  label: string;
  icon: IconName;
  initiallyOpen?: boolean;
  render(file: FileItem): ReactNode;
}

export interface Viewing {
  /** What swiping moves through, in order. */
  files: readonly FileItem[];
  fileId: string;
  actions?(file: FileItem): ViewerAction[];
  panel?: ViewerPanel;
  /** Called on moving to another file, so that a list can bring its tile into view. */
  onShow?(fileId: string): void;
}

interface Viewer {
  /** Audio goes to the floating player instead. */
  open(viewing: Viewing): void;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  return useProvided(ViewerContext, 'ViewerProvider');
}
