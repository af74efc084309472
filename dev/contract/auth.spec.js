import { createUniqueEmail } from '../seed/createAccount';

import {
  buildRefusal,
  createContractClient,
  expect,
  requestCode,
  test,
  verifyCode,
} from './fixtures';

const INVALID_CODE = buildRefusal(401, 'invalid_code');

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('a code request returns no content', async ({ server }) => {
  const response = await createContractClient(server).post('/auth/request-code', {
    email: createUniqueEmail(),
  });

  expect(response).toMatchObject({ status: 204, data: '' });
});

test('a malformed email is refused', async ({ server }) => {
  const response = await createContractClient(server).post('/auth/request-code', {
    email: 'priya',
  });

  expect(response).toMatchObject(buildRefusal(422, 'invalid_request'));
});

test('the code gives a token and a new free account', async ({ server }) => {
  const email = createUniqueEmail();

  const { data } = await verifyCode(server, email, await requestCode(server, email));

  expect(data).toMatchObject({
    token: expect.any(String),
    user: { id: expect.any(String), email, plan: 'free', sessionCount: 0 },
  });
});

test('a padded, capitalised email and a spaced code sign in to the same account', async ({
  server,
  account,
}) => {
  const code = await requestCode(server, account.email);

  const { data } = await verifyCode(
    server,
    ` ${account.email.toUpperCase()} `,
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );

  expect(data.user.id).toBe(account.ids.workerId);
});

test('a wrong code is refused', async ({ server }) => {
  const email = createUniqueEmail();
  const code = await requestCode(server, email);

  expect(await verifyCode(server, email, createWrongCode(code))).toMatchObject(INVALID_CODE);
});

test('a code works once', async ({ server }) => {
  const email = createUniqueEmail();
  const code = await requestCode(server, email);
  await verifyCode(server, email, code);

  expect(await verifyCode(server, email, code)).toMatchObject(INVALID_CODE);
});

for (const [wrongAttemptCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`the code gets ${expectedStatus} after ${wrongAttemptCount} wrong attempts`, async ({
    server,
  }) => {
    const email = createUniqueEmail();
    const code = await requestCode(server, email);
    for (let attempt = 0; attempt < wrongAttemptCount; attempt += 1) {
      await verifyCode(server, email, createWrongCode(code));
    }

    expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
  });
}

for (const [description, token] of [
  ['no token', undefined],
  ['an unknown token', 'unknown'],
]) {
  test(`a request with ${description} is refused`, async ({ server }) => {
    const response = await createContractClient(server, token).get('/sessions');

    expect(response).toMatchObject(buildRefusal(401, 'invalid_token'));
  });
}
