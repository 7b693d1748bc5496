const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const countFormat = new Intl.NumberFormat('en');

/** `2071` gives "2,071". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Uses decimal units and at most one decimal, as both phone systems do: "340 KB", "31.4 GB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const roundedValue = value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
  return `${roundedValue} ${BYTE_UNITS[unitIndex]}`;
}

/** Rounds down, so that "100%" appears only for a `fraction` of 1. */
export function formatPercent(fraction: number): string {
  // The epsilon absorbs products such as 0.29 * 100 = 28.999999999999996.
  return `${Math.floor(fraction * 100 + 1e-9)}%`;
}
