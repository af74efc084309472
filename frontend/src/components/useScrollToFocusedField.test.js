import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedField } from './useScrollToFocusedField';

function showKeyboard({ fieldBottom, isFieldInside = true }) {
  const scrollView = {
    scrollTop: 100,
    contains: () => isFieldInside,
    getBoundingClientRect: () => ({ bottom: 400 }),
    scrollTo: jest.fn(),
  };
  const field = { getBoundingClientRect: () => ({ bottom: fieldBottom }) };
  TextInput.State.currentlyFocusedInput = () => field;
  const scrollRef = renderHook(useScrollToFocusedField).result.current;
  scrollRef.current = { getNativeScrollRef: () => scrollView };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView;
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

it('scrolls a covered field and its message into view', () => {
  expect(showKeyboard({ fieldBottom: 600 }).scrollTo).toHaveBeenCalledWith({ y: 332 });
});

it.each([
  ['is in view', { fieldBottom: 300 }],
  ['belongs to another screen', { fieldBottom: 600, isFieldInside: false }],
])('does not scroll for a field that %s', (_, options) => {
  expect(showKeyboard(options).scrollTo).not.toHaveBeenCalled();
});
