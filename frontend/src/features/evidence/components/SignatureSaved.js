import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** Holds the screen until the device is handed back. Its button is away from where Accept was. */
export function SignatureSaved({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A recipient records on their own device.
  const messageKey = session.visitingWorkerName ? 'message' : 'handBack';

  return (
    <Screen title={t('evidence.signature.title')}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('evidence.signature.saved.title')}
        message={t(`evidence.signature.saved.${messageKey}`, { workerName: session.worker.name })}
        action={{ label: t('common.done'), variant: 'secondary', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
