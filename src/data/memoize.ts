/** Calls `compute` once for each key, which is its first argument. */
export function memoize<Key, Rest extends unknown[], Value>(compute: (key: Key, ...rest: Rest) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key, ...rest: Rest) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key, ...rest)));
    return value;
  };
}
