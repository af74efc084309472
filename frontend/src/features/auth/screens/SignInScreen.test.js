import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { respondWithError } from '@test/fakes/fakeResponses';
import { fillField, pressButton, renderApp } from '@test/renderApp';

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Send code');
}

describe('requesting a code', () => {
  it('sends a typed email trimmed and in lower case', async () => {
    const { server } = await renderApp(createFakeServices());

    await requestCode(' Priya@Example.com ');

    await screen.findByText('Check your email');
    expect(server.listRequests('POST /auth/request-code')[0].body.email).toBe('priya@example.com');
  });

  it.each(['', 'priya', 'priya@example', 'priya @example.com'])(
    'refuses the email %j',
    async (email) => {
      await renderApp(createFakeServices());

      await requestCode(email);

      expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    },
  );

  it('says how long to wait after too many requests', async () => {
    const { server } = await renderApp(createFakeServices());
    server.stubRoute('POST /auth/request-code', {
      ...respondWithError(429, 'rate_limited'),
      headers: { 'retry-after': '290' },
    });

    await requestCode('priya@example.com');

    expect(await screen.findByText(/Please wait 5 minutes/)).toBeOnTheScreen();
  });

  it.each([
    ['email_unavailable', /^We can't send email right now/],
    ['service_unavailable', /^VisitSeal is having trouble/],
  ])('names the cause of a 503 with the code %s', async (code, expectedMessage) => {
    const { server } = await renderApp(createFakeServices());
    server.stubRoute('POST /auth/request-code', respondWithError(503, code));

    await requestCode('priya@example.com');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names the missing connection when offline', async () => {
    await renderApp(createFakeServices({ isOnline: false }));

    await requestCode('priya@example.com');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('entering the code', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp(createFakeServices()));
    await requestCode('priya@example.com');
  });

  it('signs in as soon as a code with a space is pasted', async () => {
    await fillField('Code', '123 456');

    expect(await screen.findByText('Welcome to VisitSeal')).toBeOnTheScreen();
  });

  it('shows "Code not valid" for a wrong code', async () => {
    await fillField('Code', '000000');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  });

  it('asks for the rest of an incomplete code', async () => {
    await fillField('Code', '123');
    await pressButton('Sign in');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
  });

  it('requests another code on Resend', async () => {
    await pressButton('Resend code');

    await screen.findByText('We sent a new code.');
    expect(server.listRequests('POST /auth/request-code')).toHaveLength(2);
  });
});
