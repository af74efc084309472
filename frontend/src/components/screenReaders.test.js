import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Banner } from './Banner';
import { Dialog, DialogHost } from './Dialog';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

import { lightTheme, ThemeContext } from '@/theme';

function Providers({ children }) {
  return (
    <ThemeContext value={lightTheme}>
      <PaperProvider>
        <DialogHost>{children}</DialogHost>
      </PaperProvider>
    </ThemeContext>
  );
}

const listAnnouncements = Platform.select({
  ios: () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text),
  android: () =>
    screen.root
      .findAll(({ props }) => (props.accessibilityLiveRegion ?? props['aria-live']) === 'polite')
      .filter(({ type }) => typeof type === 'string')
      .map((region) => region.find(({ type }) => type === 'Text').props.children),
});

it.each([
  ['a field error', <FieldMessage key="field" error="Not saved" />],
  ['an error banner', <Banner key="banner" tone="error" message="Not saved" />],
])('announces %s', (_, element) => {
  render(element, { wrapper: Providers });

  expect(listAnnouncements()).toEqual(['Not saved']);
});

describe('the screen behind a dialog', () => {
  function buildScreen(hasDialog) {
    return (
      <>
        <Text>Screen</Text>
        {hasDialog && (
          <Dialog>
            <Text>Question</Text>
          </Dialog>
        )}
      </>
    );
  }

  it('is hidden while the dialog is open', async () => {
    render(buildScreen(true), { wrapper: Providers });
    await screen.findByText('Question');

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('is readable again once the dialog has closed', async () => {
    render(buildScreen(true), { wrapper: Providers });

    screen.rerender(buildScreen(false));

    expect(await screen.findByText('Screen')).toBeOnTheScreen();
  });
});
