import { screen } from '@testing-library/react-native';

import { attestSession, buildClient, buildFinalisedSession } from '@test/factories';
import { fillField, pressButton, renderSignedInApp } from '@test/renderApp';

it('records a visit from Home to a verified record', async () => {
  const sessions = [attestSession(buildFinalisedSession())];
  await renderSignedInApp({ clients: [buildClient()], sessions, isOnline: false });

  await pressButton('Start a visit with Margaret Wilson');
  await pressButton('Start Session');
  await screen.findByText('Location recorded, within 8 m');
  await fillField('Notes', 'Walked to the park and had lunch together.');
  await pressButton('End Session');
  await screen.findByRole('img', { name: 'Proof Score 55, Weak' });
  await pressButton('Finalise');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('Walked to the park and had lunch together.')).toBeOnTheScreen();
});
