/** Orders by code unit: the same on every phone and on the server, and quick on Hermes. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
