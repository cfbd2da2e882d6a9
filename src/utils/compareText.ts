/** Not `localeCompare`, whose order differs from one device to another. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
