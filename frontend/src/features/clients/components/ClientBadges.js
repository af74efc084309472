import Building from 'lucide-react-native/icons/building-2';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';

export function ClientBadges({ client, fundingTone }) {
  const { t } = useTranslation();
  const { provider } = useAuth().user;

  return (
    <Row gap="xs" isWrapping>
      <Badge tone={fundingTone} label={t(`common.fundingType.${client.fundingType}`)} />
      {client.providerId && <Badge tone="info" icon={Building} label={t('clients.team.badge')} />}
      {provider && !client.providerId && (
        <Badge icon={Lock} label={t('clients.team.privateBadge')} />
      )}
      {client.syncState !== 'synced' && (
        <Badge tone="warning" icon={CloudOff} label={t('clients.notSynced')} />
      )}
    </Row>
  );
}
