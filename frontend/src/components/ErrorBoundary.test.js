import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

import { AppProviders } from '@/AppProviders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/renderApp';

const error = new Error('Render failed.');

async function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const getText = jest.fn(() => {
    throw error;
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <AppProviders services={services}>
      <Child />
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');
  return { services, getText };
}

it('reports the error that it catches', async () => {
  const { services } = await renderFailingChild();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error, expect.anything());
});

it('renders the content again on Try again', async () => {
  const { getText } = await renderFailingChild();
  getText.mockReturnValue('Recovered');

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
