import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Generated once per state directory, so that tokens and attestations outlive a restart. */
function loadSecrets(stateDirectory) {
  const secretsPath = path.join(stateDirectory, 'secrets.json');
  if (!existsSync(secretsPath)) {
    const secrets = {
      SECRET_KEY: randomBytes(32).toString('hex'),
      ATTESTATION_SIGNING_KEY: randomBytes(32).toString('base64'),
    };
    writeFileSync(secretsPath, JSON.stringify(secrets, null, 2), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(secretsPath, 'utf8'));
}

/** The environment variables of the API, Celery and the `visitseal` command. */
export function createServerSettings({ databaseUrl, stateDirectory, apiUrl, smtpPort }) {
  const storageDirectory = path.join(stateDirectory, 'storage');
  mkdirSync(storageDirectory, { recursive: true });
  return {
    ...loadSecrets(stateDirectory),
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    PUBLIC_BASE_URL: apiUrl,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'VisitSeal <no-reply@example.com>',
    // Every demo and test account signs in from the loopback address.
    SIGN_IN_CODES_PER_IP_PER_HOUR: '100000',
  };
}
