import { useAccount } from './AccountContext';
import { useAuth } from './AuthContext';

import { getDefaultFundingType } from '@/domain/fundingTypes';

/**
 * Returns `saveProfile({supportedName?, ...changes})`. A change to the role `recipient` also saves
 * the single client that the user's sessions belong to.
 */
export function useSaveProfile() {
  const { user, updateProfile } = useAuth();
  const { clientStore } = useAccount();

  async function saveSupportedPerson(name, sector) {
    // It exists if the user had this role before, or if an earlier attempt failed halfway.
    const existingClient = (await clientStore.listClients()).find((client) => client.isSelf);
    await clientStore.saveClient({
      fundingType: getDefaultFundingType(sector),
      ...existingClient,
      name,
      isSelf: true,
    });
  }

  return async function saveProfile({ supportedName, ...changes }) {
    const { name, sector } = { ...user, ...changes };
    if (changes.role === 'recipient') await saveSupportedPerson(supportedName || name, sector);
    await updateProfile(changes);
  };
}
