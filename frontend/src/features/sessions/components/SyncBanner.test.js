import { screen } from '@testing-library/react-native';

import { buildEndedSession, buildSession } from '@test/factories';
import { renderSession } from '@test/renderSession';

const OPEN_SESSION_CASES = [
  ['Live Session', buildSession, 'End Session'],
  ['Review', buildEndedSession, 'Finalise'],
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T00:01:00.000Z') }));

describe.each(OPEN_SESSION_CASES)('on %s', (_screenName, buildOpenSession, buttonName) => {
  it('gives the reason for a refusal', async () => {
    await renderSession(
      buildOpenSession({ syncState: 'failed', syncErrorCode: 'discarded_elsewhere' }),
    );

    expect(await screen.findByText(/^This session was discarded on another/)).toBeOnTheScreen();
  });

  it('is absent while an edit waits to be sent', async () => {
    await renderSession(buildOpenSession({ syncState: 'local' }));

    await screen.findByRole('button', { name: buttonName });

    expect(screen.queryByText(/^Saved on this phone/)).not.toBeOnTheScreen();
  });
});
