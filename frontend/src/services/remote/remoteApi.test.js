import { searchSessions } from './remoteApi';

import { buildFinalisedSession } from '@test/factories';
import { respondWithList } from '@test/fakes/fakeResponses';
import { createDevice } from '@test/syncScenarios';

describe('an unattested server row that claims to await sync', () => {
  const forgedSession = { ...buildFinalisedSession(), syncState: 'local' };

  beforeEach(() => jest.useFakeTimers());

  it('is a mismatch in search results', async () => {
    const { api, server, verifier } = await createDevice();
    server.stubRoute('POST /sessions/search', respondWithList([forgedSession]));

    const { items } = await searchSessions(api, { scope: 'shared' });

    expect(await verifier.verifyLocalCopy(items[0])).toMatchObject({ status: 'mismatch' });
  });

  it('is a mismatch when fetched by id', async () => {
    const { api, server, verifier } = await createDevice();
    server.stubRoute('GET /sessions/:id', { body: forgedSession });

    const session = await api.getSession(forgedSession.id);

    expect(await verifier.verifyLocalCopy(session)).toMatchObject({ status: 'mismatch' });
  });
});
