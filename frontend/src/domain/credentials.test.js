import { normaliseEmail, normaliseSignInCode } from './credentials';

it('trims and lower-cases an email address', () => {
  expect(normaliseEmail(' Priya@Example.com ')).toBe('priya@example.com');
});

it.each(['123 456', '123-456\n', '１２３４５６'])('reads the code %j as 123456', (code) => {
  expect(normaliseSignInCode(code)).toBe('123456');
});
