type DependencyCache<Key, Value> = (
  key: Key,
  dependencies: readonly unknown[],
  computeValue: () => Value,
) => Value;

/**
 * Creates a cache that holds one value for each live `key` object, and computes it again only when
 * an entry of `dependencies` has changed identity. Unchanged values keep their identity, which lets
 * the canvas skip them during a drag.
 */
export function createDependencyCache<Key extends object, Value>(): DependencyCache<Key, Value> {
  const entries = new WeakMap<Key, { dependencies: readonly unknown[]; value: Value }>();
  return (key, dependencies, computeValue) => {
    const entry = entries.get(key);
    if (entry !== undefined && areListsIdentical(entry.dependencies, dependencies)) {
      return entry.value;
    }
    const value = computeValue();
    entries.set(key, { dependencies, value });
    return value;
  };
}

function areListsIdentical(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}
