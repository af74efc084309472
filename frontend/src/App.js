import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

/** `services` holds the device capabilities, which the entry point creates. */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
