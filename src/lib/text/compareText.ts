/** Compares by code unit, so the order does not depend on the device's locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
