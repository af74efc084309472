import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ClientCard } from './ClientCard';

import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { listContentStyle } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useAccount } from '@/context/AccountContext';
import { createSearchMatcher, foldForSearch } from '@/domain/text';

export function ClientList({ clients, emptyState, onOpenClient }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const refreshControl = useRefreshControl(syncEngine.syncNow);
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);

  const hasArchivedClients = clients.some((client) => client.archived);
  const isArchiveShown = isArchiveSelected && hasArchivedClients;
  const matchesQuery = createSearchMatcher(query);
  const visibleClients = clients.filter(
    (client) =>
      client.archived === isArchiveShown &&
      matchesQuery(foldForSearch([client.name, client.address, client.fundingRef].join(' '))),
  );

  const header = clients.length > 0 && (
    <Column gap="xs">
      <SearchField label={t('clients.search')} value={query} onChangeText={setQuery} />
      {hasArchivedClients && (
        <ChipGroup role="radiogroup">
          <Chip
            role="radio"
            label={t('clients.current')}
            isSelected={!isArchiveShown}
            onPress={() => setIsArchiveSelected(false)}
          />
          <Chip
            role="radio"
            label={t('clients.archived')}
            isSelected={isArchiveShown}
            onPress={() => setIsArchiveSelected(true)}
          />
        </ChipGroup>
      )}
    </Column>
  );

  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('clients.noResults.title')}
      message={t(
        `clients.noResults.${hasArchivedClients && !isArchiveShown ? 'archiveMessage' : 'message'}`,
      )}
      action={{
        label: t('clients.noResults.action'),
        variant: 'secondary',
        onPress: () => setQuery(''),
      }}
    />
  );

  return (
    <FlatList
      data={visibleClients}
      renderItem={({ item }) => <ClientCard client={item} onPress={() => onOpenClient(item.id)} />}
      ListHeaderComponent={header || null}
      ListEmptyComponent={query ? noResults : emptyState}
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}
