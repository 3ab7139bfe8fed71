/** Orders by code unit, so the result is the same in every locale. For ids and ISO dates. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
