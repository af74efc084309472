import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeDialog } from './DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const INITIAL_DATE = new Date('2027-01-11T00:00:00.000Z');
const SELECTED_DATE = new Date('2027-01-05T00:00:00.000Z');

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => nativePicker.getProps().onValueChange({}, date),
    cancel: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirmDate(date) {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'common.done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'common.cancel' })),
  },
});

function buildProps(overrides) {
  return {
    mode: 'date',
    value: INITIAL_DATE,
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

it('passes the mode, value and limits to the picker', () => {
  const options = { value: INITIAL_DATE, minimumDate: SELECTED_DATE, maximumDate: INITIAL_DATE };

  render(<DateTimeDialog {...buildProps(options)} />);

  expect(nativePicker.getProps()).toMatchObject({ mode: 'date', ...options });
});

it('allows a date of birth before 1970 when only a maximum is given', () => {
  render(<DateTimeDialog {...buildProps({ maximumDate: INITIAL_DATE })} />);

  expect(nativePicker.getProps().minimumDate.getFullYear()).toBe(1900);
});

it('confirms the selected date', () => {
  const props = buildProps();
  render(<DateTimeDialog {...props} />);

  nativePicker.confirmDate(SELECTED_DATE);

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

it('dismisses on cancel', () => {
  const props = buildProps();
  render(<DateTimeDialog {...props} />);

  nativePicker.cancel();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('keeps the picker as it is when the parent renders with a new value', () => {
  render(<DateTimeDialog {...buildProps()} />);

  screen.rerender(<DateTimeDialog {...buildProps({ value: SELECTED_DATE })} />);

  expect(nativePicker.getProps().value).toBe(INITIAL_DATE);
});

it('confirms to the latest callback', () => {
  const latestProps = buildProps();
  render(<DateTimeDialog {...buildProps()} />);
  screen.rerender(<DateTimeDialog {...latestProps} />);

  nativePicker.confirmDate(SELECTED_DATE);

  expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it('opens a new picker when the mode changes', () => {
  render(<DateTimeDialog {...buildProps()} />);

  screen.rerender(<DateTimeDialog {...buildProps({ mode: 'time', value: SELECTED_DATE })} />);

  expect(nativePicker.getProps()).toMatchObject({ mode: 'time', value: SELECTED_DATE });
});
