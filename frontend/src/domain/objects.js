/** Returns a shallow copy without the fields that are `null` or `undefined`. */
export function omitAbsentFields(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value != null));
}

/** Returns the named fields of `object`, without those that are `null` or `undefined`. */
export function pickPresentFields(object, fieldNames) {
  return omitAbsentFields(Object.fromEntries(fieldNames.map((name) => [name, object[name]])));
}
