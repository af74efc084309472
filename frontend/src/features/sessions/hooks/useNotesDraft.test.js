import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildSession } from '@test/factories';
import { fillField, pressButton } from '@test/renderApp';
import { advanceTime, readOpenSessions, renderSession } from '@test/renderSession';

const STORED_NOTES = 'Arrived.';
const NOTES = 'Arrived. Made tea and sorted the mail.';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T22:01:00.000Z') }));

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

async function renderWithDraft(text = NOTES) {
  const services = await renderSession(buildSession({ notes: STORED_NOTES }));
  await fillField('Notes', text);
  return services;
}

async function readStoredNotes(services) {
  const [session] = await readOpenSessions(services);
  return session.notes;
}

it.each([
  ['within 5 seconds', () => advanceTime(5000)],
  ['on backgrounding', ({ appState }) => act(async () => appState.setForeground(false))],
  ['on leaving', () => pressButton('Back')],
  ['before ending', () => pressButton('End Session')],
])('saves the notes %s', async (_name, trigger) => {
  const services = await renderWithDraft();

  await trigger(services);

  expect(await readStoredNotes(services)).toBe(NOTES);
});

it('shows the saved notes when the session is opened again', async () => {
  await renderWithDraft();

  await pressButton('Back');
  await pressButton('Open session');

  expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
});

it('scores the notes as they are typed', async () => {
  await renderWithDraft();

  expect(screen.getByRole('img', { name: 'Proof Score 40, Weak' })).toBeOnTheScreen();
});

it('gives the editor the whole screen while the keyboard is open', async () => {
  await renderWithDraft();
  const editor = screen.getByLabelText('Notes');

  fireEvent(editor, 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));

  expect(screen.getByLabelText('Notes')).toBe(editor);
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'End Session' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

describe('when the disk is full', () => {
  async function renderWithFailedSave() {
    const services = await renderWithDraft();
    services.keyValueStore.failWritesAfter(0);
    await advanceTime(5000);
    return services;
  }

  it('reports the failure and keeps the text', async () => {
    await renderWithFailedSave();

    expect(screen.getByText(/could not be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(NOTES);
  });

  it('saves the text once there is space', async () => {
    const services = await renderWithFailedSave();

    services.keyValueStore.allowWrites();
    await advanceTime(5000);

    expect(await readStoredNotes(services)).toBe(NOTES);
    expect(screen.getByText(/^Saved /)).toBeOnTheScreen();
  });

  it('asks before leaving', async () => {
    await renderWithFailedSave();

    await pressButton('Back');

    expect(await screen.findByText('Your latest notes are not saved')).toBeOnTheScreen();
  });
});

describe('at the limit', () => {
  const excessiveNotes = 'x'.repeat(10_012);

  it('saves 10,000 characters, counting an emoji as one', async () => {
    const notes = '🙂'.repeat(10_000);
    const services = await renderWithDraft(notes);

    await advanceTime(5000);

    expect(await readStoredNotes(services)).toBe(notes);
  });

  it('keeps longer text on screen and says how much to remove', async () => {
    await renderWithDraft(excessiveNotes);

    expect(screen.getByText(/Remove 12 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(excessiveNotes);
  });

  it('does not end the session until the text fits', async () => {
    const services = await renderWithDraft(excessiveNotes);

    await pressButton('End Session');

    const expectedSession = { status: 'active', notes: STORED_NOTES };
    expect(await readOpenSessions(services)).toMatchObject([expectedSession]);
  });
});
