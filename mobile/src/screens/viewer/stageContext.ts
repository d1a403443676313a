import type { PixelSize } from '@glassine/core/previews/sizes';
import { createContext, use } from 'react';
import type { Motion } from './useMotion';

/** What every page of the viewer shares. */
interface Stage {
  size: PixelSize;
  motion: Motion;
  currentId: string;
  isZoomed: boolean;
  close(): void;
  toggleControls(): void;
  playVideo(): void;
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  const stage = use(StageContext);
  if (!stage) throw new Error('useStage needs the Viewer above it.');
  return stage;
}
