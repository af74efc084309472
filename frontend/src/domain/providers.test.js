import { buildSessionWorker, canEditClient, canManageClient } from './providers';

import { buildClient, buildUser } from '@test/factories';
import { buildAdmin, buildMember, buildProviderClient, PROVIDER } from '@test/teams';

const OWN_BUSINESS = { businessName: 'Priya Care', abn: '53004085616' };

it.each([
  ['a worker', 'a private client', true, true, buildMember(), buildClient()],
  ['a worker', 'a provider’s client', true, false, buildMember(), buildProviderClient()],
  ['the admin', 'a provider’s client', true, true, buildAdmin(), buildProviderClient()],
  ['a former member', 'a provider’s client', false, false, buildUser(), buildProviderClient()],
  ['an admin', 'another provider’s', false, false, buildAdmin(), buildClient({ providerId: 'x' })],
])('%s and %s: edits %s, manages %s', (_, __, canEdit, canManage, user, client) => {
  expect([canEditClient(user, client), canManageClient(user, client)]).toEqual([
    canEdit,
    canManage,
  ]);
});

it('names the member’s own business for a private client', () => {
  expect(buildSessionWorker(buildMember(OWN_BUSINESS), undefined)).toMatchObject(OWN_BUSINESS);
});

it('never pairs the provider’s name with the member’s own ABN', () => {
  const user = buildMember({ ...OWN_BUSINESS, provider: { id: PROVIDER.id, name: PROVIDER.name } });

  expect(buildSessionWorker(user, PROVIDER.id)).toEqual({
    name: user.name,
    businessName: PROVIDER.name,
  });
});
