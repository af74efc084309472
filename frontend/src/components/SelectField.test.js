import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/locales';
import { SelectField } from './SelectField';

import { darkTheme, ThemeContext } from '@/theme';

const options = [
  { value: 'ndis', label: 'NDIS' },
  { value: 'private', label: 'Private' },
];

function buildField(props) {
  return (
    <ThemeContext value={darkTheme}>
      <SelectField label="Funding type" options={options} value="ndis" {...props} />
    </ThemeContext>
  );
}

function renderOpenPicker(props) {
  render(buildField(props));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button'));
  return screen.UNSAFE_getByType(Picker);
}

it('gives every item the text and surface colours of the dark theme', () => {
  const picker = renderOpenPicker();

  const expectedProps = {
    color: darkTheme.colors.text,
    style: { backgroundColor: darkTheme.colors.surface },
  };
  expect(picker.props.children).toMatchObject([{ props: expectedProps }, { props: expectedProps }]);
});

it('reports the picked value', () => {
  const onChange = jest.fn();
  const picker = renderOpenPicker({ onChange });

  fireEvent(picker, 'valueChange', 'private', 1);

  expect(onChange).toHaveBeenCalledWith('private');
});

it('keeps every option at its index after the first choice', () => {
  const picker = renderOpenPicker({ value: '' });

  screen.rerender(buildField({ value: 'ndis' }));

  expect(picker.props.children.map(({ props }) => props.value)).toEqual(['', 'ndis', 'private']);
});
