import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ROUTES } from '@/navigation/routes';

export function RecordIncidentRow({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ClipboardPen}
      tone="warning"
      title={t('incidents.record.action')}
      subtitle={t('incidents.record.actionHint')}
      onPress={() => navigation.navigate(ROUTES.RECORD_INCIDENT, { sessionId })}
    />
  );
}
