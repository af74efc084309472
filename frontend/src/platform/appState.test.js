import { AppState } from 'react-native';

import { appState } from './appState';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps the state %s to isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
