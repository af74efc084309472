import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ROUTES } from '@/navigation/routes';

/** Replaces a screen of others' records while the account has no valid token. */
export function SignedOutScreen({ title, scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSignIn = () => navigation.navigate(ROUTES.SIGN_IN);

  return (
    <Screen title={title}>
      <EmptyState
        icon={LogIn}
        tone="warning"
        title={t('shared.signIn.title')}
        message={t('shared.signIn.message', { context: scope })}
        action={{ label: t('shared.signIn.action'), onPress: openSignIn }}
      />
    </Screen>
  );
}
