export interface SelectionLimits {
  selectionMin: number | null;
  selectionMax: number | null;
}

/**
 * How many photos to add (above zero) or take out (below) before a selection can be sent. A
 * minimum that the gallery is too small for asks only for every photo.
 */
export function selectionShortfall(
  chosen: number,
  available: number,
  limits: SelectionLimits,
): number {
  const least = Math.max(1, Math.min(limits.selectionMin ?? 1, available));
  if (chosen < least) return least - chosen;
  return Math.min(0, (limits.selectionMax ?? chosen) - chosen);
}

/** A sent selection stands until the studio reopens it. */
export const isLocked = (selection: { reopenedAt: number | null } | null | undefined): boolean =>
  selection?.reopenedAt === null;

export function compareSelections(
  before: string[],
  after: string[],
): { added: string[]; removed: string[] } {
  const [had, has] = [new Set(before), new Set(after)];
  return {
    added: after.filter((id) => !had.has(id)),
    removed: before.filter((id) => !has.has(id)),
  };
}
