import { ApiError } from '../api/errors';
import { PLAN_LIMITS, type Plan } from '../rules/plans';
import { formatBytes } from '../rules/sizes';

export interface Allowance {
  plan: Plan;
  storageUsed: number;
}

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
