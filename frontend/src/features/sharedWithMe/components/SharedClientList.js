import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { describeSharer } from '../sharedText';

import { SharedClientCard } from './SharedClientCard';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { listContentStyle } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { createSearchMatcher, foldForSearch } from '@/domain/text';
import { ROUTES } from '@/navigation/routes';

const MIN_SEARCHABLE_COUNT = 5;

export function SharedClientList({ clients, notices, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const visibleClients = clients.filter(({ name, sharedByName, providerName }) =>
    matchesSearch(foldForSearch([name, sharedByName, providerName].join(' '))),
  );

  function openSessions(params) {
    navigation.navigate(ROUTES.REMOTE_SESSIONS, { scope: 'shared', ...params });
  }

  function openClient(client) {
    const description = t('shared.readOnlyClient', { sharer: describeSharer(t, client) });
    openSessions({ title: client.name, description, fixedFilter: { clientIds: [client.id] } });
  }

  const header = (
    <Column gap="md">
      {notices}
      <Text color="secondaryText">{t('shared.readOnly')}</Text>
      {(clients.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField label={t('shared.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {clients.length > 1 && searchText === '' && (
        <RowGroup>
          <ListRow
            icon={History}
            title={t('shared.allSessions.title')}
            subtitle={t('shared.allSessions.description')}
            onPress={() => openSessions({ title: t('shared.allSessions.title') })}
          />
        </RowGroup>
      )}
    </Column>
  );

  return (
    <FlatList
      data={visibleClients}
      renderItem={({ item }) => <SharedClientCard client={item} onPress={() => openClient(item)} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('shared.noResults.title')}
          message={t('shared.noResults.message')}
        />
      }
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}
