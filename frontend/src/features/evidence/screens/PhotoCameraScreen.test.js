import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { pressShutter, readSession } from '@test/evidence';
import { buildPhoto, buildSession } from '@test/factories';
import { pressButton } from '@test/renderApp';
import { advanceTime, renderSession } from '@test/renderSession';

const NOW = '2027-01-11T22:24:00.000Z';

let getTimezoneOffset;

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
});

afterEach(() => getTimezoneOffset.mockRestore());

async function openCamera({ session = buildSession(), isAllowed = true } = {}) {
  const services = await renderSession(session);
  services.camera.requestPermission.mockResolvedValue(isAllowed);
  await pressButton(/^Add Photo/);
  return { services, session };
}

it('reminds the worker to ask for consent', async () => {
  await openCamera();

  expect(await screen.findByText(/only if they agree/)).toBeOnTheScreen();
});

it.each([
  ['during daylight saving', 660, '9:24 am'],
  ['once daylight saving has ended', 600, '8:24 am'],
])(
  'shows a kept photo with the local time of the shutter %s',
  async (_, utcOffsetMin, expectedTime) => {
    getTimezoneOffset.mockReturnValue(-utcOffsetMin);
    await openCamera();
    await pressShutter();
    await advanceTime(90_000);

    await pressButton('Use photo');
    await screen.findByText('1 of 20 added');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Add Photo, 1 added' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: `View photo 1, taken at ${expectedTime}` }),
    ).toBeOnTheScreen();
  },
);

it('keeps only the second photo after Retake', async () => {
  const { services, session } = await openCamera();
  await pressShutter();

  await pressButton('Retake');
  await pressShutter();
  await pressButton('Use photo');

  await screen.findByText('1 of 20 added');
  const secondUri = await services.camera.takePhoto.mock.results[1].value;
  expect(services.imageProcessor.scalePhoto.mock.calls).toEqual([[secondUri]]);
  expect((await readSession(services, session)).photos).toHaveLength(1);
});

it('keeps the preview when the photo cannot be saved', async () => {
  const { services } = await openCamera();
  await pressShutter();
  services.keyValueStore.failWritesAfter(0);

  await pressButton('Use photo');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
});

it('says so when the shutter fails', async () => {
  const { services } = await openCamera();
  services.camera.takePhoto.mockRejectedValueOnce(new Error('Capture failed'));

  await pressShutter();

  expect(await screen.findByText(/photo could not be taken/)).toBeOnTheScreen();
});

it('stops at 20 photos', async () => {
  const photos = Array.from({ length: MAX_PHOTO_COUNT - 1 }, () => buildPhoto());
  await openCamera({ session: buildSession({ photos }) });
  await pressShutter();

  await pressButton('Use photo');

  expect(await screen.findByText('20 photos added')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('starts the camera again on Retry after it failed', async () => {
  await openCamera();
  await fireEventAsync(await screen.findByTestId('viewfinder'), 'error');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

describe('when the camera is denied', () => {
  it('links to settings', async () => {
    const { services } = await openCamera({ isAllowed: false });

    await pressButton('Open phone settings');

    expect(services.appSettings.open).toHaveBeenCalledTimes(1);
  });

  it('opens the camera on return from settings', async () => {
    const { services } = await openCamera({ isAllowed: false });
    await pressButton('Open phone settings');
    services.camera.requestPermission.mockResolvedValue(true);

    await act(async () => services.appState.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('does not ask again when the app resumes from the prompt itself', async () => {
    const { services } = await openCamera({ isAllowed: false });
    await screen.findByText('The camera is not allowed');

    await act(async () => services.appState.setForeground(true));

    expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});
