/** Reads the settings that Expo inlines into the bundle at build time. */
export function readConfig() {
  const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').trim();
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}".`);
  }
  const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL || undefined;
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN || undefined;
  return { apiUrl: apiUrl.replace(/\/+$/, ''), supportEmail, sentryDsn };
}
