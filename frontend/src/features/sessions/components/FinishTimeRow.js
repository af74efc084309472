import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { formatDateTime } from '@/locales/format';
import { ROUTES } from '@/navigation/routes';

/** Opens the form for the real finish time of an ended session. `finish` is `useFinishCorrection`'s. */
export function FinishTimeRow({ finish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, endAt, endUtcOffsetMin } = finish.correctedSession;
  const isCorrected = Boolean(finish.query.data);
  const time = formatDateTime(endAt, endUtcOffsetMin);

  return (
    <ListRow
      icon={Clock}
      tone={isCorrected ? 'info' : 'brand'}
      title={t(isCorrected ? 'amendments.finish.given' : 'amendments.finish.title', { time })}
      subtitle={t(isCorrected ? 'amendments.finish.givenHint' : 'amendments.finish.actionHint')}
      onPress={() => navigation.navigate(ROUTES.FINISH_TIME, { sessionId })}
    />
  );
}
