import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AccountProvider, useAccount } from './AccountContext';
import { AuthProvider, useAuth } from './AuthContext';
import { ServicesContext } from './ServicesContext';
import { useClients } from './useClients';
import { useSession, useSessionSummaries } from './useSessions';
import { useSyncStatus } from './useSyncStatus';

import { buildClient, buildSession, buildUser } from '@test/factories';
import { createSignedInServices } from '@test/fakes/createSignedInServices';
import { SIGN_IN_CODE } from '@test/fakes/fakeAccountRoutes';

const session = buildSession({ syncState: 'synced' });

function SignedInGate({ children }) {
  return useAccount() && children;
}

async function renderAccountHook(useValue, options) {
  const services = await createSignedInServices({
    clients: [buildClient()],
    sessions: [session],
    ...options,
  });
  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <AuthProvider>
          <AccountProvider>
            <SignedInGate>{children}</SignedInGate>
          </AccountProvider>
        </AuthProvider>
      </ServicesContext>
    );
  }
  const { result } = renderHook(
    () => ({ value: useValue(), account: useAccount(), auth: useAuth() }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

async function switchAccount({ signOut, verifyCode }, email) {
  await act(signOut);
  await act(() => verifyCode(email, SIGN_IN_CODE));
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['useSession', () => useSession(session.id).data?.notes, 'Made lunch'],
  ['useSessionSummaries', () => useSessionSummaries().data?.length, 1],
  ['useSyncStatus', () => useSyncStatus().unsyncedCount, 1],
])('updates %s after an offline save', async (_, useValue, expectedValue) => {
  const result = await renderAccountHook(useValue, { isOnline: false });

  await act(() => result.current.account.recorder.saveNotes(session.id, 'Made lunch'));

  await waitFor(() => expect(result.current.value).toBe(expectedValue));
});

it("shows the next person none of the previous account's clients", async () => {
  const result = await renderAccountHook(() => useClients().data);
  await waitFor(() => expect(result.current.value).toHaveLength(1));

  await switchAccount(result.current.auth, 'tom@example.com');

  await waitFor(() => expect(result.current.value).toEqual([]));
});

it('reuses the open stores when the same person signs in again', async () => {
  const result = await renderAccountHook(() => null);
  const { account, auth } = result.current;

  await switchAccount(auth, buildUser().email);

  expect(result.current.account).toBe(account);
});
