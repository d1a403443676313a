import { ApiError } from '../../api/errors';
import { PLAN_LIMITS, type Plan } from '../../rules/plans';
import { formatBytes } from '../../rules/sizes';
import { chargeFor } from '../../rules/storageCharge';

export interface Allowance {
  plan: Plan;
  storageUsed: number;
  /** On a device, what it has queued that the server has yet to count. */
  queuedBytes?: number;
}

export type SortedByLimits<File> = Record<'fitting' | 'tooLarge' | 'noRoom', File[]>;

export const fitsSomePlan = ({ size }: { size: number }): boolean =>
  size <= PLAN_LIMITS.pro.fileBytes;

export const bytesLeft = ({ plan, storageUsed, queuedBytes = 0 }: Allowance): number =>
  Math.max(0, PLAN_LIMITS[plan].storageBytes - storageUsed - queuedBytes);

/** The refusal that one more file of this size earns, if any. */
export function overLimit({ plan, storageUsed }: Allowance, sizeBytes: number): ApiError | null {
  const { fileBytes, storageBytes } = PLAN_LIMITS[plan];
  if (sizeBytes > fileBytes) {
    return new ApiError(413, 'file_too_large', `Files can be at most ${formatBytes(fileBytes)}.`);
  }
  if (storageUsed + sizeBytes > storageBytes) {
    return new ApiError(413, 'storage_full', 'There isn’t enough storage left for this file.');
  }
  return null;
}

/** Splits files into those that the plan has room for, taken in order, and those that it has not. */
export function sortByLimits<File extends { size: number }>(
  { plan, storageUsed, queuedBytes = 0 }: Allowance,
  files: readonly File[],
): SortedByLimits<File> {
  const sorted: SortedByLimits<File> = { fitting: [], tooLarge: [], noRoom: [] };
  let used = storageUsed + queuedBytes;
  for (const file of files) {
    const charge = chargeFor(file.size);
    const refusal = overLimit({ plan, storageUsed: used }, charge);
    if (!refusal) used += charge;
    if (!refusal) sorted.fitting.push(file);
    else sorted[refusal.code === 'file_too_large' ? 'tooLarge' : 'noRoom'].push(file);
  }
  return sorted;
}
