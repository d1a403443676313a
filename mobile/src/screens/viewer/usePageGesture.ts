import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  AT_REST,
  DOUBLE_TAP_SCALE,
  confine,
  pulledTo,
  shouldClose,
  zoomAbout,
  type Layout,
} from './geometry';
import { useStage } from './stageContext';
import { GLIDE } from './useMotion';

/** Under the 10 points at which the pager takes a drag for itself. */
const PULL_SLOP = 7;
const TAP_SLOP = 12;
const DOUBLE_TAP_MS = 250;
const COAST_SECONDS = 0.12;

/** Every touch but the sideways swipe, which is the pager's. */
export function usePageGesture(layout: Layout, canZoom: boolean): ComposedGesture {
  const { motion, isZoomed, close, toggleControls } = useStage();
  const { pose } = motion;
  const middle = { x: layout.stage.width / 2, y: layout.stage.height / 2 };

  const pull = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(PULL_SLOP)
    .onUpdate(({ translationX: x, translationY: y }) => pose.set(pulledTo({ x, y }, layout.stage)))
    .onEnd(({ translationY, velocityY }, completed) => {
      if (completed && shouldClose(translationY, velocityY)) scheduleOnRN(close);
      else pose.set(withTiming({ ...AT_REST }, GLIDE));
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = pose.get();
      pose.set(confine({ x: x + changeX, y: y + changeY, scale }, layout));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y, scale } = pose.get();
      const rest = { x: x + velocityX * COAST_SECONDS, y: y + velocityY * COAST_SECONDS, scale };
      pose.set(withTiming({ ...confine(rest, layout) }, GLIDE));
    });

  const pinch = Gesture.Pinch()
    .enabled(canZoom)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const point = { x: focalX - middle.x, y: focalY - middle.y };
      pose.set(zoomAbout(pose.get(), scaleChange, point, layout));
    });

  const doubleTap = Gesture.Tap()
    .enabled(canZoom)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onEnd(({ x, y }, completed) => {
      if (!completed) return;
      const factor = pose.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const point = { x: x - middle.x, y: y - middle.y };
      pose.set(withTiming({ ...zoomAbout(pose.get(), factor, point, layout) }, GLIDE));
    });

  const tap = Gesture.Tap()
    .enabled(canZoom)
    .maxDistance(TAP_SLOP)
    .onEnd((_, completed) => {
      if (completed) scheduleOnRN(toggleControls);
    });

  return Gesture.Race(pull, Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
