import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';

const newUser = buildUser({ name: undefined, sector: undefined, role: undefined });

async function answerQuestions({ sector = /^NDIS/, role = /^I give support/ } = {}) {
  await fillField('Your name', 'Priya Raman');
  await pressByRole('radio', sector);
  await pressByRole('radio', role);
}

it('names each unanswered question', async () => {
  await renderSignedInApp({ user: newUser });

  await pressButton('Continue');

  await screen.findByText('Enter your name.');
  expect(screen.getByText('Choose a sector.')).toBeOnTheScreen();
  expect(screen.getByText('Choose how you will use VisitSeal.')).toBeOnTheScreen();
});

it('says beside Continue that a question is unanswered', async () => {
  await renderSignedInApp({ user: newUser });
  await fillField('Your name', 'Priya Raman');

  await pressButton('Continue');

  expect(await screen.findByText('Check 2 answers above to continue.')).toBeOnTheScreen();
});

it.each([
  [/^NDIS/, 'Participants'],
  [/^Aged care/, 'Clients'],
])('applies the terminology of sector %s while offline', async (sector, expectedTab) => {
  await renderSignedInApp({ user: newUser, isOnline: false });

  await answerQuestions({ sector });
  await pressButton('Continue');

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeOnTheScreen();
});

it.each([
  ['', 'Priya Raman'],
  ['Asha Raman', 'Asha Raman'],
])('gives a recipient who names %j the single client %j', async (supportedName, expectedName) => {
  const services = await renderSignedInApp({ user: newUser });

  await answerQuestions({ role: /^I receive support/ });
  await fillField('Who receives the support?', supportedName);
  await pressButton('Continue');

  await screen.findByRole('tab', { name: 'Settings' });
  const { clientStore } = await openSignedInAccount(services);
  expect(await clientStore.listClients()).toMatchObject([{ name: expectedName, isSelf: true }]);
});
