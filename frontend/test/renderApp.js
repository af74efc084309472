import { fireEventAsync, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSignedInServices } from './fakes/createSignedInServices';

import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ROUTES } from '@/navigation/routes';

// Navigators and lists update on timers, which would otherwise fire between a test's steps.
beforeEach(() => jest.useFakeTimers());

/**
 * Renders the whole app on `services`. `route` (`{name, params}`) is pushed above the tabs; `tab`
 * is the route name of the selected tab.
 */
export async function renderApp(services, { route, tab } = {}) {
  const tabsRoute = { name: ROUTES.TABS, state: tab && { routes: [{ name: tab }] } };
  const routes = route ? [tabsRoute, route] : [tabsRoute];
  const initialState = route || tab ? { routes } : undefined;

  render(
    <AppProviders services={services}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  await waitFor(() => screen.getAllByRole('heading'));
  return services;
}

/** Takes the options of `renderApp` and of `createSignedInServices`, and returns the services. */
export async function renderSignedInApp({ route, tab, ...serviceOptions } = {}) {
  return renderApp(await createSignedInServices(serviceOptions), { route, tab });
}

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Replaces the text of the field with `label` in one edit. */
export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
