import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

import { i18n } from '@/locales';
import { createAccountQueryClient, connectQueryClient } from '@/services/account/accountQueries';
import { getAccount } from '@/services/account/getAccount';
import { connectRemoteQueries } from '@/services/remote/connectRemoteQueries';

const AccountContext = createContext(null);

/** Remounts `children` when the account changes, so that no state passes between accounts. */
export function AccountProvider({ children }) {
  const { identity, status } = useAuth();
  const { notifications } = useServices();

  useEffect(() => {
    // A failure leaves one notification, which names nobody.
    if (status === 'signedOut') notifications.cancelReminder().catch(() => {});
  }, [notifications, status]);

  if (!identity) return children;
  return (
    <OpenAccountProvider key={identity.userId} identity={identity}>
      {children}
    </OpenAccountProvider>
  );
}

function OpenAccountProvider({ identity, children }) {
  const services = useServices();
  const account = getAccount(identity, services);
  const [queryClient] = useState(createAccountQueryClient);

  useEffect(() => {
    const disconnect = connectQueryClient(queryClient, account);
    account.syncEngine.start();
    return () => {
      account.syncEngine.stop();
      disconnect();
    };
  }, [account, queryClient]);

  useEffect(
    () => connectRemoteQueries(queryClient, { account, identity, services }),
    [account, identity, queryClient, services],
  );

  useEffect(() => {
    const text = i18n.t('sessions.reminder.notification', { returnObjects: true });
    return account.sessionReminder.start(text);
  }, [account]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Returns what `openAccount` built for the signed-in user. */
export function useAccount() {
  return useContext(AccountContext);
}
