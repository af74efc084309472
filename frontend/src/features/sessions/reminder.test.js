import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { ROUTES } from '@/navigation/routes';
import { buildClient, buildSession } from '@test/factories';
import { createSignedInServices } from '@test/fakes/createSignedInServices';
import { pressButton, renderApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const session = buildSession();
const startMs = Date.parse(session.startAt);

beforeEach(() => jest.setSystemTime(startMs + HOUR_MS));

async function renderWithReminder(options) {
  const services = await createSignedInServices({
    clients: [buildClient()],
    sessions: [session],
    isOnline: false,
  });
  services.notifications.permission = 'granted';
  const route = { name: ROUTES.LIVE_SESSION, params: { sessionId: session.id } };
  await renderApp(services, options ?? { route });
  await waitFor(() => expect(services.notifications.reminder).not.toBeNull());
  return services.notifications;
}

it('asks for no permission until the worker accepts the offer', async () => {
  const { notifications } = await renderSession(session);

  await screen.findByRole('button', { name: /^Remind me/ });

  expect(notifications).toMatchObject({ permission: 'undetermined', reminder: null });
});

it("schedules a reminder without the client's name once allowed", async () => {
  const { notifications } = await renderSession(session);

  await pressButton(/^Remind me/);

  await screen.findByText('Reminders are on');
  expect(notifications.reminder.timeMs).toBe(startMs + 5 * HOUR_MS);
  expect(JSON.stringify(notifications.reminder)).not.toMatch(/Margaret|Wilson/);
});

it('withdraws the offer after a refusal', async () => {
  const { notifications } = await renderSession(session);
  notifications.promptResult = 'denied';

  await pressButton(/^Remind me/);

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Remind me/ })).toBeNull());
});

it('cancels the reminder when the session ends', async () => {
  const notifications = await renderWithReminder();

  await pressButton('End Session');

  await waitFor(() => expect(notifications.reminder).toBeNull());
});

it('cancels the reminder at sign-out', async () => {
  const notifications = await renderWithReminder({ tab: ROUTES.SETTINGS });

  await pressButton(/^Sign out$/i);
  await pressButton('Yes, sign out');

  await waitFor(() => expect(notifications.reminder).toBeNull());
});

it('keeps the reminder when the app is closed', async () => {
  const notifications = await renderWithReminder();

  await screen.unmountAsync();

  expect(notifications.reminder).not.toBeNull();
});
