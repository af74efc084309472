export const DEFAULT_API_PORT = 8000;

// The bundler inlines EXPO_PUBLIC_ variables; scripts/startDev.js sets this one from API_PORT.
export const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT);

/** The dev tools service listens beside the API, so one API_PORT moves both. */
export function getDevToolsPort(apiPort) {
  return apiPort + 1;
}
