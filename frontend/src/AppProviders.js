import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './components/ConfirmProvider';
import { DialogHost } from './components/Dialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { AccountProvider } from './context/AccountContext';
import { AuthProvider, useAuth } from './context/AuthContext';
import { ServicesContext } from './context/ServicesContext';
import { ThemePreferenceProvider } from './context/ThemePreferenceContext';
import { useDeletionChecks } from './context/useAccountDeletion';
import { applySectorTerminology } from './locales';
import { createAccountQueryClient } from './services/account/accountQueries';
import { createThemedStyles, fontAssets, useTheme } from './theme';

function SurfaceProviders({ children }) {
  const styles = useStyles();
  const theme = useTheme();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={theme.paper}>
          <DialogHost>
            <ErrorBoundary>{children}</ErrorBoundary>
          </DialogHost>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function UserProviders({ children }) {
  const { status, user } = useAuth();
  const [signedOutQueryClient] = useState(createAccountQueryClient);
  const sector = user?.sector;
  useDeletionChecks();

  // Not a layout effect: screens that mount in the same commit must have subscribed first.
  useEffect(() => {
    if (sector) applySectorTerminology(sector);
  }, [sector]);

  return (
    <QueryClientProvider client={signedOutQueryClient}>
      <AccountProvider>
        <ToastProvider>
          <ConfirmProvider>{status !== 'loading' && children}</ConfirmProvider>
        </ToastProvider>
      </AccountProvider>
    </QueryClientProvider>
  );
}

/** Renders no native view until the fonts have settled, which keeps the splash screen up. */
export function AppProviders({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <ServicesContext value={services}>
      <ThemePreferenceProvider>
        {(areFontsLoaded || fontError) && (
          <SurfaceProviders>
            <AuthProvider>
              <UserProviders>{children}</UserProviders>
            </AuthProvider>
          </SurfaceProviders>
        )}
      </ThemePreferenceProvider>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
