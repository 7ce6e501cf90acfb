/**
 * A cache of at most `limit` values. `remember(key, make)` gives the value under `key`, calling
 * `make` only if there is none. A full cache forgets its oldest value.
 */
export function createMemo(limit) {
  const values = new Map();
  return function remember(key, make) {
    let value = values.get(key);
    if (value === undefined) {
      value = make();
      if (values.size >= limit) values.delete(values.keys().next().value);
      values.set(key, value);
    }
    return value;
  };
}
