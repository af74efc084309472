import { Appearance } from 'react-native';

import { appearance } from './appearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the scheme %s to the native %s', (scheme, nativeScheme) => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(scheme);

  expect(setNativeScheme).toHaveBeenCalledWith(nativeScheme);
});
