import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLastSession } from '../sessionText';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { createSearchMatcher, foldForSearch } from '@/domain/text';
import { ROUTES } from '@/navigation/routes';

const MAX_VISIBLE_CLIENT_COUNT = 6;

function ClientRow({ client, ...rowProps }) {
  const { t } = useTranslation();
  const { provider } = useAuth().user;
  // One person can be both a private client and the provider's, whose admin reads the session.
  const ownership = provider && t(`clients.team.${client.providerId ? 'badge' : 'privateBadge'}`);

  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={[ownership, describeLastSession(t, client)].filter(Boolean).join(' · ')}
    />
  );
}

function ClientList({ clients, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');

  const isMatch = createSearchMatcher(query);
  const matches = clients.filter((client) => isMatch(foldForSearch(client.name)));
  const hiddenCount = matches.length - MAX_VISIBLE_CLIENT_COUNT;

  return (
    <Column gap="md">
      {clients.length > MAX_VISIBLE_CLIENT_COUNT && (
        <SearchField label={t('sessions.start.search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length > 0 && (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_CLIENT_COUNT).map((client) => (
            <ClientRow key={client.id} client={client} onPress={() => onSelect(client.id)} />
          ))}
        </RowGroup>
      )}
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text variant="caption" color="secondaryText" isCentred aria-live="polite">
          {hiddenCount > 0
            ? t('sessions.start.moreClients', { count: hiddenCount })
            : t('sessions.start.noMatches', { query: query.trim() })}
        </Text>
      )}
      {hiddenCount <= 0 && (
        <Button
          label={t('sessions.addClient')}
          icon={Plus}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.CLIENT_FORM)}
        />
      )}
    </Column>
  );
}

/** Lists `clients` until one is chosen, then collapses so that the next field is in view. */
export function ClientPicker({ clients, value, onChange, error }) {
  const { t } = useTranslation();
  const selectedClient = clients.find((client) => client.id === value);

  if (!selectedClient) {
    return (
      <>
        {error && <FieldMessage error={error} />}
        <ClientList clients={clients} onSelect={onChange} />
      </>
    );
  }
  return (
    <RowGroup>
      <ClientRow
        client={selectedClient}
        trailing={
          clients.length > 1 && (
            <Button
              variant="text"
              label={t('sessions.start.change')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </RowGroup>
  );
}
