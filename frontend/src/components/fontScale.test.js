import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Text } from './Text';
import { FixedTextLimit } from './fontScale';

import { lightTheme, ThemeContext } from '@/theme';

it.each([
  ['content that scrolls', View, 2],
  ['a part that does not scroll', FixedTextLimit, 1.4],
])('limits the text size of %s', (_, Container, expectedScale) => {
  render(
    <ThemeContext value={lightTheme}>
      <Container>
        <Text>Notes</Text>
      </Container>
    </ThemeContext>,
  );

  expect(screen.getByText('Notes')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
