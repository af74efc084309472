import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import {
  buildClient,
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
  buildUser,
  CLIENT_ID,
} from '@test/factories';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { renderSession, resumeAppAt } from '@test/renderSession';

const user = buildUser({ plan: 'free' });

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

it.each([
  ['Home', undefined, 'Start Session'],
  ['Quick start', undefined, /^Start a visit with/],
  [
    'a client page',
    { name: ROUTES.CLIENT_DETAIL, params: { clientId: CLIENT_ID } },
    'Start Session',
  ],
])('opens Plans for the 11th start from %s, offline', async (_, route, buttonName) => {
  const fullUser = { ...user, sessionCount: 10 };
  await renderSignedInApp({ route, user: fullUser, clients: [buildClient()], isOnline: false });
  await screen.findByText('10 of 10', { includeHiddenElements: true });

  await pressButton(buttonName);

  expect(await findHeading("You've used your 10 free sessions")).toBeOnTheScreen();
});

it.each([
  [/^Add Photo, locked/, buildSession, 'Add photos with Pro'],
  [/^Capture Signature, locked/, buildSession, 'Add signatures with Pro'],
  [/^Attach Invoice, locked/, buildSession, 'Link invoices with Pro'],
  [/^Signature: .*locked/, buildEndedSession, 'Add signatures with Pro'],
  [/^Export PDF, locked/, buildFinalisedSession, 'Export PDF packs with Pro'],
  [/^Link .*invoice/i, buildFinalisedSession, 'Link invoices with Pro'],
])('opens Plans from %s on Free', async (buttonName, build, expectedHeading) => {
  await renderSession(build(), { user });

  await pressButton(buttonName);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

it('opens Plans from the Export tab on Free', async () => {
  await renderSignedInApp({ tab: ROUTES.EXPORT, user, sessions: [buildFinalisedSession()] });

  await pressButton(/locked, needs Pro$/);

  expect(await findHeading('Export PDF packs with Pro')).toBeOnTheScreen();
});

it('names the points that Free leaves out on Review', async () => {
  await renderSession(buildEndedSession(), { user });

  expect(await screen.findByText('The Free plan leaves out 45 points')).toBeOnTheScreen();
});

it('locks Export PDF when the plan ends while offline', async () => {
  const planEndsAt = '2099-01-01T00:00:00.000Z';
  const services = await renderSession(buildFinalisedSession(), {
    user: buildUser({ planEndsAt }),
  });
  await screen.findByRole('button', { name: 'Export PDF' });

  await resumeAppAt(services, planEndsAt);

  expect(screen.getByRole('button', { name: /^Export PDF, locked/ })).toBeOnTheScreen();
});

it('opens Plans from Settings', async () => {
  await renderSignedInApp({ tab: ROUTES.SETTINGS, user });

  await pressButton(/Free plan/);

  expect(await findHeading('Plans')).toBeOnTheScreen();
});
