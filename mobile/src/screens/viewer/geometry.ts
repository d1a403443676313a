import type { PixelSize } from '@glassine/core/previews/sizes';
import type { LayoutRectangle } from 'react-native';

/** Measured from the middle of the stage. */
export interface Point {
  x: number;
  y: number;
}

/** Where the middle of the picture is, and its size relative to fitting the stage. */
export interface Pose extends Point {
  scale: number;
}

export const AT_REST: Pose = { x: 0, y: 0, scale: 1 };
export const DOUBLE_TAP_SCALE = 2.5;

const MIN_MAX_SCALE = 4;
const CLOSING_DISTANCE = 120;
const CLOSING_SPEED = 800;

export interface Layout {
  stage: PixelSize;
  /** The picture's size when it is not zoomed. */
  fitted: PixelSize;
  maxScale: number;
}

export function layOut(pixels: Partial<PixelSize>, stage: PixelSize): Layout {
  const { width = stage.width, height = stage.height } = pixels;
  const scale = Math.min(stage.width / width, stage.height / height);
  const fitted = { width: width * scale, height: height * scale };
  // Far enough to check the focus, one of the photo's pixels to a point.
  return { stage, fitted, maxScale: Math.max(MIN_MAX_SCALE, 1 / scale) };
}

/** Where the picture is, from the stage's corner. */
export function pictureBox({ x, y, scale }: Pose, { stage, fitted }: Layout): LayoutRectangle {
  const [width, height] = [fitted.width * scale, fitted.height * scale];
  return { x: x + (stage.width - width) / 2, y: y + (stage.height - height) / 2, width, height };
}

function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** The nearest pose that leaves no gap between the picture and the edge of the stage. */
export function confine({ x, y, scale }: Pose, { stage, fitted }: Layout): Pose {
  'worklet';
  const slackX = Math.max(0, (fitted.width * scale - stage.width) / 2);
  const slackY = Math.max(0, (fitted.height * scale - stage.height) / 2);
  return { x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY), scale };
}

/** Keeps what is under `point` where it is. */
export function zoomAbout(pose: Pose, factor: number, point: Point, layout: Layout): Pose {
  'worklet';
  const scale = clamp(pose.scale * factor, 1, layout.maxScale);
  const growth = scale / pose.scale;
  const x = point.x - (point.x - pose.x) * growth;
  const y = point.y - (point.y - pose.y) * growth;
  return confine({ x, y, scale }, layout);
}

/** The picture follows the finger, and shrinks as it goes down. */
export function pulledTo({ x, y }: Point, stage: PixelSize): Pose {
  'worklet';
  return { x, y, scale: 1 - clamp(y / stage.height, 0, 1) * 0.6 };
}

export function shouldClose(distance: number, speed: number): boolean {
  'worklet';
  return speed > CLOSING_SPEED || (distance > CLOSING_DISTANCE && speed > -CLOSING_SPEED / 4);
}

interface Frame extends Point {
  scaleX: number;
  scaleY: number;
}

/** The picture's frame on its way between its tile, at 0, and its pose, at 1. */
export function frameAt(
  openness: number,
  pose: Pose,
  tile: LayoutRectangle | null,
  { stage, fitted }: Layout,
): Frame {
  'worklet';
  const closed = tile
    ? {
        x: tile.x + (tile.width - stage.width) / 2,
        y: tile.y + (tile.height - stage.height) / 2,
        scaleX: tile.width / fitted.width,
        scaleY: tile.height / fitted.height,
      }
    : { x: pose.x, y: pose.y, scaleX: pose.scale * 0.85, scaleY: pose.scale * 0.85 };
  return {
    x: closed.x + (pose.x - closed.x) * openness,
    y: closed.y + (pose.y - closed.y) * openness,
    scaleX: closed.scaleX + (pose.scale - closed.scaleX) * openness,
    scaleY: closed.scaleY + (pose.scale - closed.scaleY) * openness,
  };
}
