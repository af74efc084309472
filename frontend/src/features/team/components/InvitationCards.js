import { useNavigation } from '@react-navigation/native';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';

import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

/** A card for each pending invitation to a provider's team. */
export function InvitationCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitations = [] } = useAuth().user;

  return invitations.map((invitation) => (
    <NoticeCard
      key={invitation.id}
      icon={MailPlus}
      title={t('team.invitation.heading', { name: invitation.providerName })}
      message={t('team.invitation.summary')}
      action={{
        label: t('team.invitation.open'),
        onPress: () => navigation.navigate(ROUTES.INVITATION, { invitation }),
      }}
    />
  ));
}
