import { formatAbn, isTypicalNdisNumber, isValidAbn } from './identifiers';

it.each([
  ['51 824 753 556', true],
  ['51824753556', true],
  ['51824753557', false],
  ['5182475355', false],
])('checks the ABN %j as %s', (abn, expected) => {
  expect(isValidAbn(abn)).toBe(expected);
});

it('groups the digits of an ABN', () => {
  expect(formatAbn('51824753556')).toBe('51 824 753 556');
});

it.each([
  ['430 123 456', true],
  ['530123456', false],
  ['43012345', false],
])('checks the NDIS number %j as %s', (ndisNumber, expected) => {
  expect(isTypicalNdisNumber(ndisNumber)).toBe(expected);
});
