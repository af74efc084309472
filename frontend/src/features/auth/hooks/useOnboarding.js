import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { getDefaultFundingType } from '@/domain/fundingTypes';

/** Saves the profile, and for a recipient the single client that their sessions belong to. */
export function useOnboarding() {
  const { updateProfile } = useAuth();
  const { clientStore } = useAccount();

  async function saveSupportedPerson(name, sector) {
    // An earlier attempt may have saved the client and then failed to save the profile.
    const existingClient = (await clientStore.listClients()).find((client) => client.isSelf);
    await clientStore.saveClient({
      ...existingClient,
      name,
      fundingType: getDefaultFundingType(sector),
      isSelf: true,
    });
  }

  return useMutation({
    mutationFn: async ({ name, sector, role, supportedName }) => {
      if (role === 'recipient') await saveSupportedPerson(supportedName || name, sector);
      await updateProfile({ name, sector, role });
    },
  });
}
