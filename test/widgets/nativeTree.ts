/** Lists the value of every property named `key`, at any depth of a widget library's view tree. */
export function listTreeValues(tree: unknown, key: string): unknown[] {
  if (typeof tree !== 'object' || tree === null) return [];
  return Object.entries(tree).flatMap(([name, value]) =>
    name === key ? [value] : listTreeValues(value, key),
  );
}
