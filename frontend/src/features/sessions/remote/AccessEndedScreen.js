import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** Replaces a screen that the server refused. It has no title, which could name the client. */
export function AccessEndedScreen({ scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        icon={EyeOff}
        tone="info"
        title={t(`shared.accessEnded.${scope}.title`)}
        message={t(`shared.accessEnded.${scope}.message`)}
        action={{
          label: t('common.done'),
          variant: 'secondary',
          onPress: () => navigation.popToTop(),
        }}
      />
    </Screen>
  );
}
