import { NONCE_BYTES, TAG_BYTES } from './primitives';

const SEGMENT_OVERHEAD = NONCE_BYTES + TAG_BYTES;

export const SEGMENT_BYTES = 1024 * 1024;
export const SEGMENT_PLAIN_BYTES = SEGMENT_BYTES - SEGMENT_OVERHEAD;
export const SEGMENTS_PER_PART = 16;
export const PART_BYTES = SEGMENTS_PER_PART * SEGMENT_BYTES;
export const PART_PLAIN_BYTES = SEGMENTS_PER_PART * SEGMENT_PLAIN_BYTES;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** An empty file still has one segment, so that it cannot be forged by sending nothing. */
export const segmentCount = (plainSize: number): number =>
  Math.max(1, Math.ceil(plainSize / SEGMENT_PLAIN_BYTES));

export const partCount = (plainSize: number): number =>
  Math.ceil(segmentCount(plainSize) / SEGMENTS_PER_PART);

export const encryptedSize = (plainSize: number): number =>
  plainSize + segmentCount(plainSize) * SEGMENT_OVERHEAD;

export const decryptedSize = (size: number): number =>
  size - Math.max(1, Math.ceil(size / SEGMENT_BYTES)) * SEGMENT_OVERHEAD;

/** The segments of a part. Parts count from 1, segments from 0. */
export function segmentsOfPart(plainSize: number, partNumber: number): Span {
  const start = (partNumber - 1) * SEGMENTS_PER_PART;
  return { start, end: Math.min(start + SEGMENTS_PER_PART, segmentCount(plainSize)) };
}

/** The segments that hold a range of the plain file. */
export function segmentsHolding({ start, end }: Span): Span {
  const first = Math.floor(start / SEGMENT_PLAIN_BYTES);
  return { start: first, end: Math.max(first + 1, Math.ceil(end / SEGMENT_PLAIN_BYTES)) };
}

export function plainSpan(plainSize: number, segments: Span): Span {
  const end = Math.min(segments.end * SEGMENT_PLAIN_BYTES, plainSize);
  return { start: segments.start * SEGMENT_PLAIN_BYTES, end };
}

export function encryptedSpan(plainSize: number, segments: Span): Span {
  const end = Math.min(segments.end * SEGMENT_BYTES, encryptedSize(plainSize));
  return { start: segments.start * SEGMENT_BYTES, end };
}

export function encryptedPartSize(plainSize: number, partNumber: number): number {
  const { start, end } = encryptedSpan(plainSize, segmentsOfPart(plainSize, partNumber));
  return end - start;
}
