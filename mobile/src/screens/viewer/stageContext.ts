import type { PixelSize } from '@glassine/core/previews/sizes';
import { createContext } from 'react';
import { useProvided } from '../../useProvided';
import type { Marking } from './marking';
import type { Motion } from './useMotion';

/** What every page of the viewer shares. */
interface Stage {
  size: PixelSize;
  motion: Motion;
  currentId: string;
  isZoomed: boolean;
  marking: Marking;
  close(): void;
  toggleControls(): void;
  playVideo(): void;
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  return useProvided(StageContext, 'Viewer');
}
