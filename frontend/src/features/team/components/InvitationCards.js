import { useNavigation } from '@react-navigation/native';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

/** A card for each pending invitation to a provider's team. */
export function InvitationCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitations = [] } = useAuth().user;

  return invitations.map((invitation) => (
    <Card key={invitation.id}>
      <Row>
        <IconTile icon={MailPlus} />
        <Column isFlexible>
          <Text variant="labelLarge" role="heading">
            {t('team.invitation.heading', { name: invitation.providerName })}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('team.invitation.summary')}
      </Text>
      <Button
        variant="secondary"
        label={t('team.invitation.open')}
        onPress={() => navigation.navigate(ROUTES.INVITATION, { invitation })}
      />
    </Card>
  ));
}
