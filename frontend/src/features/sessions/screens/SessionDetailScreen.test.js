import { act, screen, waitFor } from '@testing-library/react-native';

import { attestSession, buildFinalisedSession } from '@test/factories';
import { pressButton } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const unsynced = buildFinalisedSession();
const synced = attestSession(unsynced);

describe('hash status', () => {
  it('verifies a record while offline', async () => {
    await renderSession(synced);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it("blames the device's copy when its notes were changed", async () => {
    await renderSession({ ...synced, notes: 'Changed' });

    expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
    expect(screen.getByText(/^The copy on this phone has changed/)).toBeOnTheScreen();
  });

  it("blames the server's copy once the device is online", async () => {
    const { server, network } = await renderSession(synced);
    await screen.findByText('Verified');
    server.stubRoute('GET /sessions/:id', { status: 200, body: { ...synced, notes: 'Changed' } });

    await act(async () => network.setOnline(true));

    expect(await screen.findByText(/^The server's copy no longer matches/)).toBeOnTheScreen();
  });

  it.each(['contentHash', 'finalisedAt', 'photos', 'endAt'])(
    'shows Mismatch for a record whose %s was removed',
    async (field) => {
      const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

      await renderSession({ ...synced, [field]: undefined });

      expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
      consoleError.mockRestore();
    },
  );

  it('asks for an app update for a newer format', async () => {
    await renderSession({ ...synced, formatVersion: 2 });

    expect(await screen.findByText('Update VisitSeal to check this record')).toBeOnTheScreen();
  });

  it('reports a missing predecessor', async () => {
    await renderSession(buildFinalisedSession({ prevHash: 'a'.repeat(64) }));

    expect(await screen.findByText('The session before this one is missing')).toBeOnTheScreen();
  });
});

describe('resending', () => {
  it('restores a record that the server has lost', async () => {
    const { server, network } = await renderSession(synced);
    server.database.sessions.delete(synced.id);
    await act(async () => network.setOnline(true));

    await pressButton('Send it again');

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
    expect(server.database.sessions.has(synced.id)).toBe(true);
  });

  it("gives way to an explanation for a former team's record", async () => {
    const providerId = '5b1c0e52-7d0a-4f5e-9a43-2f6f0c8d1e77';
    const { server, network } = await renderSession({ ...synced, providerId });
    server.database.sessions.delete(synced.id);

    await act(async () => network.setOnline(true));

    expect(await screen.findByText('Your former team may have been deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send it again' })).not.toBeOnTheScreen();
  });

  it("is not offered when the server's copy was altered", async () => {
    const { server, network } = await renderSession(synced);
    server.stubRoute('GET /sessions/:id', { status: 200, body: { ...synced, notes: 'Changed' } });

    await act(async () => network.setOnline(true));

    await screen.findByText('Mismatch');
    expect(screen.queryByRole('button', { name: 'Send it again' })).not.toBeOnTheScreen();
  });
});

describe('sync state', () => {
  it('clears Not synced after reconnecting', async () => {
    const { network } = await renderSession(unsynced);
    await screen.findByText('Not synced');

    await act(async () => network.setOnline(true));

    expect(await screen.findByText('Received by VisitSeal')).toBeOnTheScreen();
    expect(screen.queryByText('Not synced')).not.toBeOnTheScreen();
  });

  it('gives the reason for a refusal, and syncs on Retry', async () => {
    const { server, network } = await renderSession(unsynced);
    server.stubRoute('PUT /sessions/:id', { status: 422, body: { code: 'score_mismatch' } });
    await act(async () => network.setOnline(true));
    await screen.findByText(/^The Proof Score does not match/);
    server.stubRoute('PUT /sessions/:id', (_request, runRoute) => runRoute());

    await pressButton('Retry');

    expect(await screen.findByText('Received by VisitSeal')).toBeOnTheScreen();
  });
});

describe('locations', () => {
  it('pins both fixes', async () => {
    await renderSession(synced);

    expect((await screen.findByTestId('pin-map')).props.pins).toMatchObject([
      { id: 'start', lat: -33.883, lng: 151.157 },
      { id: 'end', lat: -33.8831, lng: 151.1572 },
    ]);
  });

  it('shows the coordinates on a device without a map', async () => {
    await renderSession(synced, { PinMap: null });

    expect(await screen.findByText('-33.883000, 151.157000')).toBeOnTheScreen();
    expect(screen.getByText('-33.883100, 151.157200')).toBeOnTheScreen();
  });

  it('mounts no map without a fix', async () => {
    await renderSession(buildFinalisedSession({ startLat: undefined, endLat: undefined }));

    await screen.findByText('Start 9:00 am');

    expect(screen.queryByTestId('pin-map')).not.toBeOnTheScreen();
  });
});

it('shows both dates and the real duration of a night that ends daylight saving', async () => {
  const times = {
    startAt: '2027-04-03T11:00:00.000Z',
    endAt: '2027-04-03T20:00:00.000Z',
    endUtcOffsetMin: 600,
  };
  await renderSession(buildFinalisedSession(times));

  expect(await screen.findByText(/Sat 3 Apr 2027 – Sun 4 Apr 2027, 9 h$/)).toBeOnTheScreen();
});

it("explains the server's clock flag", async () => {
  await renderSession(attestSession(unsynced, { flags: ['clock_skew'] }));

  expect(await screen.findByText(/clock was more than 5 minutes out/)).toBeOnTheScreen();
});

it('names the visiting worker', async () => {
  await renderSession(buildFinalisedSession({ visitingWorkerName: 'Liam Carter' }));

  expect(await screen.findByText('Liam Carter')).toBeOnTheScreen();
});

it('shares the PDF', async () => {
  const { sharing } = await renderSession(synced);

  await pressButton('Export PDF');

  const expectedFile = expect.objectContaining({ mimeType: 'application/pdf' });
  await waitFor(() => expect(sharing.shareBytes).toHaveBeenCalledWith(expectedFile), {
    timeout: 20_000,
  });
});
