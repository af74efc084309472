import { buildClient, buildSession } from '@test/factories';
import { createSignedInAccount } from '@test/fakes/createSignedInServices';

const session = buildSession();

async function startReminder(activeSession) {
  jest.useFakeTimers({ now: Date.parse(session.startAt) });
  const account = await createSignedInAccount({
    clients: [buildClient()],
    sessions: [activeSession],
  });
  const { notifications } = account.services;
  notifications.permission = 'granted';
  account.sessionReminder.start({ title: 'Title' });
  await jest.advanceTimersByTimeAsync(0);
  return { recorder: account.recorder, notifications };
}

it('cancels the reminder of a discarded session', async () => {
  const { recorder, notifications } = await startReminder(session);
  expect(notifications.reminder).not.toBeNull();

  await recorder.discardSession(session.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(notifications.reminder).toBeNull();
});

it("schedules nothing for another device's session", async () => {
  const { notifications } = await startReminder({ ...session, deviceId: 'other' });

  expect(notifications.reminder).toBeNull();
});
