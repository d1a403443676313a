const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'] as const;

export const MB = 1e6;
export const GB = 1e9;

function scale(bytes: number): { amount: number; unit: string } {
  let amount = bytes;
  let step = 0;
  // 999.5 would round up to "1000".
  for (; amount >= 999.5 && step < UNITS.length - 1; step++) amount /= 1000;
  const decimals = step > 1 && amount < 100 ? 1 : 0;
  return { amount: Number(amount.toFixed(decimals)), unit: UNITS[step] ?? '' };
}

/** Decimal units, as the plans use: "640 kB", "12.1 MB", "500 GB". */
export function formatBytes(bytes: number): string {
  const { amount, unit } = scale(bytes);
  return `${amount} ${unit}`;
}

/** The two halves of "2.6 of 5.9 GB", where the first keeps its unit only if that differs. */
export function formatShare(part: number, whole: number): { part: string; whole: string } {
  const { amount, unit } = scale(part);
  const sameUnit = unit === scale(whole).unit;
  return { part: sameUnit ? String(amount) : formatBytes(part), whole: formatBytes(whole) };
}
