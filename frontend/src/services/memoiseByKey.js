/** Returns a function that calls `create(key, ...rest)` once per object `key`. */
export function memoiseByKey(create) {
  const valueByKey = new WeakMap();

  return function getValue(key, ...rest) {
    if (!valueByKey.has(key)) valueByKey.set(key, create(key, ...rest));
    return valueByKey.get(key);
  };
}
