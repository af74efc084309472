import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getExportContents, listOtherSectorFundingTypes } from '../exportContents';
import { loadFinalisedSessions } from '../sessionSource';

import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { countAbsentPhotos } from '@/features/pack';

/** A query of the export's contents with the source's `clients` and `workers`. */
export function useExportContents(source, filter, format) {
  const { sector } = useAuth().user;

  return useQuery({
    queryKey: [...source.queryKey, 'contents', filter, sector],
    queryFn: async () => ({
      choices: await source.listChoices(),
      counts: await source.countSessions(filter, listOtherSectorFundingTypes(sector)),
    }),
    select: ({ choices, counts }) => ({
      ...choices,
      ...getExportContents(counts, { filter, format }),
    }),
    // Behind another screen, every autosave would otherwise read the whole range again.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** How many photos a pack would show as placeholders. Online it downloads those that it lacks. */
export function useUnavailablePhotoCount(source, filter) {
  const { files } = useAccount();
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();

  const { data = 0 } = useQuery({
    queryKey: [...source.queryKey, 'absentPhotos', filter],
    queryFn: async ({ signal }) =>
      countAbsentPhotos(await loadFinalisedSessions(source, filter, signal), files),
    // Others' sessions cannot be read offline at all.
    enabled: isFocused && !isOnline && source.scope === 'own',
  });
  return isOnline ? 0 : data;
}
