import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function DiscardedSessionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('sessions.detail.title')}>
      <EmptyState
        icon={FileX}
        tone="info"
        title={t('shared.session.discarded.title')}
        message={t('shared.session.discarded.message')}
        action={{ label: t('common.done'), variant: 'secondary', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
