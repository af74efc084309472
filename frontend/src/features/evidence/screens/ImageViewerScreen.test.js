import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { countStoredFiles } from '@test/evidence';
import {
  buildEndedSession,
  buildFinalisedSession,
  buildPhoto,
  computeSha256,
} from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const files = [createJpegBytes(), createJpegBytes()];
const photos = [
  buildPhoto({ storageKey: computeSha256(files[0]), takenAt: '2027-01-11T22:24:00.000Z' }),
  buildPhoto({ storageKey: computeSha256(files[1]), takenAt: '2027-01-11T23:48:00.000Z' }),
];

it('opens the pressed photo with its timestamp', async () => {
  await renderSession(buildFinalisedSession({ photos }), { files });

  await pressButton(/^View photo 2/);

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Taken 12 Jan 2027, 10:48 am')).toBeOnTheScreen();
});

it('moves to the next photo by its button', async () => {
  await renderSession(buildFinalisedSession({ photos }), { files });
  await pressButton(/^View photo 1/);

  await pressButton('Next photo');

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

it('moves to the next photo by a swipe', async () => {
  await renderSession(buildFinalisedSession({ photos }), { files });
  await pressButton(/^View photo 1/);
  await screen.findByLabelText('Photo 1 of 2');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('image-pan'), [{ translationX: -120 }]),
  );

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

it('explains a photo that is not downloaded, and loads it when the connection returns', async () => {
  const services = await renderSession(buildFinalisedSession({ photos: [photos[0]] }));
  services.server.stubRoute('GET /sessions/:id/files/:storageKey', { status: 200, body: files[0] });
  await pressButton(/^View photo 1/);
  await screen.findByText(/Check your connection/);

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

describe('removal', () => {
  it('deletes a photo and its file from an open session, once confirmed', async () => {
    const services = await renderSession(buildEndedSession({ photos }), { files });

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    expect(
      await screen.findByRole('button', { name: 'View photo 1, taken at 10:48 am' }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(countStoredFiles(services)).toBe(1));
  });

  it('is not offered on a finalised session', async () => {
    await renderSession(buildFinalisedSession({ photos }), { files });
    await screen.findByRole('button', { name: /^View photo 1/ });

    expect(screen.queryByRole('button', { name: /^Remove photo/ })).toBeNull();
  });
});
