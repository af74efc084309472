import House from 'lucide-react-native/icons/house';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useClient } from '@/context/useClients';

/** The client's address and standing notes, when there are any. */
export function ClientDetailsCard({ clientId }) {
  const { t } = useTranslation();
  const { address, notes } = useClient(clientId).data ?? {};

  return (
    Boolean(address || notes) && (
      <RowGroup>
        {Boolean(address) && (
          <ListRow icon={House} tone="info" title={t('sessions.live.address')} subtitle={address} />
        )}
        {Boolean(notes) && (
          <ListRow
            icon={StickyNote}
            tone="info"
            title={t('sessions.live.clientNotes')}
            subtitle={notes}
          />
        )}
      </RowGroup>
    )
  );
}
