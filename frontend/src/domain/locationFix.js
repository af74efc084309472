export const SESSION_EDGES = Object.freeze(['start', 'end']);

/** Returns the stored fix at `edge` (`start` or `end`), or `null` when there is none. */
export function getFix(session, edge) {
  if (session[`${edge}Lat`] == null) return null;
  return {
    lat: session[`${edge}Lat`],
    lng: session[`${edge}Lng`],
    accuracyM: session[`${edge}AccuracyM`] ?? null,
    fixAt: session[`${edge}FixAt`],
    isMocked: session[`${edge}Mocked`] === true,
  };
}

/** Exactly 6 decimals; zero has no sign. */
export function formatCoordinate(degrees) {
  const text = degrees.toFixed(6);
  return text === '-0.000000' ? '0.000000' : text;
}

export function roundCoordinate(degrees) {
  return Number(formatCoordinate(degrees));
}
