import { useEffect, useMemo, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findTile } from '../../state/viewer/tiles';
import { AT_REST, type Pose } from './geometry';

export const GLIDE = { duration: 300, easing: Easing.bezier(0.2, 0.8, 0.2, 1) };

/** What moves on the UI thread. It all belongs to the file on show. */
export interface Motion {
  openness: SharedValue<number>;
  tile: SharedValue<LayoutRectangle | null>;
  pose: SharedValue<Pose>;
  /** How solid the black stage and the controls are. Pulling the picture down thins them. */
  presence: DerivedValue<number>;
}

interface MotionControl {
  motion: Motion;
  phase: 'opening' | 'open' | 'closing';
  isZoomed: boolean;
  shrinkInto(fileId: string, onDone: () => void): void;
}

export function useMotion(firstFileId: string): MotionControl {
  const [phase, setPhase] = useState<MotionControl['phase']>('opening');
  const [isZoomed, setIsZoomed] = useState(false);
  const [firstTile] = useState(() => findTile(firstFileId));
  const openness = useSharedValue(0);
  const tile = useSharedValue(firstTile);
  const pose = useSharedValue({ ...AT_REST });
  const presence = useDerivedValue(() => openness.get() * Math.min(1, pose.get().scale) ** 6);
  const motion = useMemo(
    () => ({ openness, tile, pose, presence }),
    [openness, tile, pose, presence],
  );

  useEffect(() => {
    openness.set(
      withTiming(1, GLIDE, (finished) => {
        if (finished) scheduleOnRN(setPhase, 'open');
      }),
    );
  }, [openness]);

  useAnimatedReaction(
    () => pose.get().scale > 1.01,
    (zoomed, before) => {
      if (zoomed !== before) scheduleOnRN(setIsZoomed, zoomed);
    },
  );

  function shrinkInto(fileId: string, onDone: () => void): void {
    if (phase === 'closing') return;
    setPhase('closing');
    tile.set(findTile(fileId));
    openness.set(withTiming(0, GLIDE, () => scheduleOnRN(onDone)));
  }

  return { motion, phase, isZoomed, shrinkInto };
}
