import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildFinalisedSession } from '@test/factories';
import { INCIDENT_DESCRIPTION } from '@test/incidents';
import { fillField, pressButton, renderApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const session = buildFinalisedSession();

async function typeDescription() {
  const services = await renderSession(session);
  await pressButton(/^Record an incident/);
  await fillField('What happened', INCIDENT_DESCRIPTION);
  return services;
}

it('restores the answers after the app is unmounted', async () => {
  const services = await typeDescription();
  await screen.unmountAsync();

  const route = { name: ROUTES.RECORD_INCIDENT, params: { sessionId: session.id } };
  await renderApp(services, { route });

  expect(await screen.findByDisplayValue(INCIDENT_DESCRIPTION)).toBeOnTheScreen();
});

it('starts empty after the answers are discarded', async () => {
  await typeDescription();
  await pressButton('Back');
  await pressButton('Leave');

  await pressButton(/^Record an incident/);

  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('');
});
