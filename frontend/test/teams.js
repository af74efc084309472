import { buildClient, buildUser } from './factories';

export const PROVIDER = Object.freeze({
  id: '44444444-4444-4444-8444-444444444444',
  name: 'Banksia Supports',
  abn: '51824753556',
});

export function buildMember(overrides) {
  const provider = { ...PROVIDER, isAdmin: false };
  return buildUser({ providerId: PROVIDER.id, provider, ...overrides });
}

export function buildAdmin(overrides) {
  return buildMember({ plan: 'provider', provider: { ...PROVIDER, isAdmin: true }, ...overrides });
}

export function buildProviderClient(overrides) {
  const ownerId = '55555555-5555-4555-8555-555555555555';
  return buildClient({ ownerId, providerId: PROVIDER.id, ...overrides });
}

/** Replaces the fake server's copy of `user`, which the device receives at its next pull. */
export function setServerUser(server, user) {
  server.database.users.set(user.id, user);
}
