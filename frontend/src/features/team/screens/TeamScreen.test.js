import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { NO_CONTENT, respondWith, respondWithError } from '@test/fakes/fakeResponses';
import { fillField, pressButton } from '@test/renderApp';
import { buildWorker, renderAdminApp } from '@test/renderTeam';

const INVITE_ROUTE = 'POST /provider/invitations';
const CANCEL_ROUTE = 'DELETE /provider/invitations/invitation-1';
const INVITATION = {
  id: 'invitation-1',
  email: 'mei@example.com',
  createdAt: '2027-01-05T02:00:00.000Z',
};

function renderTeam({
  stubs,
  roster = { workers: [buildWorker()], invitations: [INVITATION] },
} = {}) {
  return renderAdminApp({
    route: { name: ROUTES.TEAM },
    roster,
    stubs: { [INVITE_ROUTE]: respondWith(INVITATION), [CANCEL_ROUTE]: NO_CONTENT, ...stubs },
  });
}

async function submitInvitation(email) {
  await pressButton('Invite a worker');
  await fillField("Worker's email", email);
  await pressButton('Send invitation');
}

it('counts a pending invitation towards the limit', async () => {
  await renderTeam();

  expect(await screen.findByRole('progressbar', { name: '2 of 5 workers' })).toBeOnTheScreen();
});

it('sends an invitation to the normalised address', async () => {
  const { server } = await renderTeam();

  await submitInvitation(' Sione@Example.com ');

  expect(await screen.findByText('Invitation sent to sione@example.com')).toBeOnTheScreen();
  expect(server.listRequests(INVITE_ROUTE)).toMatchObject([
    { body: { email: 'sione@example.com' } },
  ]);
});

it('sends nothing to a malformed address', async () => {
  const { server } = await renderTeam();

  await submitInvitation('sione@example');

  expect(await screen.findByText(/^Enter an email address like/)).toBeOnTheScreen();
  expect(server.listRequests(INVITE_ROUTE)).toEqual([]);
});

it.each([
  ['seat_limit_reached', /limit of 5 workers/],
  ['already_member', /already in your team/],
  ['own_email', /your own email/],
])('explains a %s refusal and keeps the address', async (code, message) => {
  await renderTeam({ stubs: { [INVITE_ROUTE]: respondWithError(409, code) } });

  await submitInvitation('sione@example.com');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Worker's email")).toHaveDisplayValue('sione@example.com');
});

it('shows the limit before anything is typed when the team is full', async () => {
  await renderTeam({ roster: { workers: Array.from({ length: 5 }, () => buildWorker()) } });

  await pressButton('Invite a worker');

  expect(await screen.findByText(/limit of 5 workers/)).toBeOnTheScreen();
});

it('sends a pending invitation again', async () => {
  await renderTeam();

  await pressButton('Resend to mei@example.com');

  expect(await screen.findByText('Invitation sent to mei@example.com')).toBeOnTheScreen();
});

it('cancels an invitation after a confirmation', async () => {
  const { server } = await renderTeam();

  await pressButton('Cancel invitation to mei@example.com');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Invitation cancelled')).toBeOnTheScreen();
  expect(server.listRequests(CANCEL_ROUTE)).toHaveLength(1);
});

it('keeps an invitation when the confirmation is dismissed', async () => {
  const { server } = await renderTeam();

  await pressButton('Cancel invitation to mei@example.com');
  await pressButton('Keep it');

  expect(server.listRequests(CANCEL_ROUTE)).toEqual([]);
});
