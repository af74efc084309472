import { screen } from '@testing-library/react-native';

import { pickTime, readSession } from '@test/evidence';
import { appendAmendment, buildFinalisedSession } from '@test/factories';
import { fillField, pressButton, pressByRole } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

beforeEach(() => jest.setSystemTime(new Date('2027-01-12T03:00:00.000Z')));

async function openForm(session = buildFinalisedSession()) {
  const services = await renderSession(session);
  await pressButton('Amend');
  return { services, session };
}

async function saveAmendment() {
  await pressByRole('radio', 'The time was wrong');
  await pressButton('Save amendment');
}

it('shows the amended time, and logs the original with the author, time and reason', async () => {
  await openForm();
  await pickTime('End time', 10, 30);

  await saveAmendment();

  expect(await screen.findByText('End 10:30 am')).toBeOnTheScreen();
  expect(screen.getByText('Amended: end time')).toBeOnTheScreen();
  expect(screen.getByText('12 Jan 2027, 11:00 am')).toBeOnTheScreen();
  expect(screen.getByText(/^Priya Sharma, 1[12] Jan 2027, /)).toBeOnTheScreen();
  expect(screen.getByText('The time was wrong')).toBeOnTheScreen();
});

it('amends only the edited fields, and leaves the sealed ones alone', async () => {
  const { services, session } = await openForm(
    buildFinalisedSession({
      startAt: '2027-01-11T22:00:41.250Z',
      serviceType: 'Dog walking',
      notes: 'Ends with a space ',
    }),
  );
  await fillField('Describe the service', 'Pet care');

  await saveAmendment();

  await screen.findByText('Amendment saved');
  expect(await readSession(services, session)).toMatchObject({
    serviceType: 'Dog walking',
    contentHash: session.contentHash,
    amendments: [{ field: 'serviceType', oldValue: 'Dog walking', newValue: 'Pet care' }],
  });
});

it('starts from the amended values', async () => {
  await openForm(appendAmendment(buildFinalisedSession(), { newValue: 'Walked to the park.' }));

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Walked to the park.');
});

it('shows the error of a time as soon as it is picked', async () => {
  await openForm();

  await pickTime('Start time', 12, 0);

  expect(
    await screen.findByText("The finish time can't be before the start time."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Check 1 answer above to continue.')).toBeOnTheScreen();
});

it.each([
  ['before the start', 8, "The finish time can't be before the start time."],
  ['in the future', 23, "That time hasn't happened yet."],
  ['that is unchanged', 11, 'Nothing has changed. Edit a detail first.'],
])('refuses an end time %s', async (_, hour, expectedMessage) => {
  await openForm();
  await pickTime('End time', hour, 0);

  await saveAmendment();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('requires a reason', async () => {
  await openForm();
  await fillField('Notes', 'Walked to the park.');

  await pressButton('Save amendment');

  expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
});

it('keeps the typed text when the save fails', async () => {
  const { services } = await openForm();
  await fillField('Notes', 'Walked to the park.');
  services.keyValueStore.failWritesAfter(0);

  await saveAmendment();

  await screen.findByText(/could not be saved on your phone/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Walked to the park.');
});

it('asks before leaving with changes', async () => {
  await openForm();
  await fillField('Notes', 'Walked to the park.');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('logs the sealed value as the original, whatever the amendment claims', async () => {
  const session = buildFinalisedSession({ notes: 'Sealed notes' });

  await renderSession(appendAmendment(session, { oldValue: 'Claimed notes' }));

  expect(await screen.findByText('Sealed notes')).toBeOnTheScreen();
  expect(screen.queryByText('Claimed notes')).toBeNull();
});
