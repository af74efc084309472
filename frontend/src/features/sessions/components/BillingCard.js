import { useNavigation } from '@react-navigation/native';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useTranslation } from 'react-i18next';

import { BandWarning } from './BandWarning';
import { ClaimAmount } from './ClaimAmount';

import { Card } from '@/components/Card';
import { LabelledValue } from '@/components/LabelledValue';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { getClaimLine } from '@/domain/claimLine';
import { describeSupportItem, formatClaimType, formatDistance } from '@/locales/claimText';
import { ROUTES } from '@/navigation/routes';

function listFields({ client }, { itemNumber, claimType, distanceM }) {
  const item = [itemNumber, describeSupportItem(itemNumber)].filter(Boolean).join('\n');
  return Object.entries({
    [client.fundingType === 'ndis' ? 'item' : 'code']: item,
    claimType: formatClaimType(claimType),
    distance: distanceM !== undefined && formatDistance(distanceM),
  }).filter(([, value]) => value);
}

/** What a session with its amended values claims. Only its own worker gets `isEditable`. */
export function BillingCard({ session, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const line = getClaimLine(session);
  const openForm = () => navigation.navigate(ROUTES.BILLING, { sessionId: session.id });

  if (!line) {
    return (
      isEditable && (
        <RowGroup>
          <ListRow
            icon={DollarSign}
            title={t('claims.card.add', { context: session.noShow && 'noShow' })}
            subtitle={t('claims.card.addHint')}
            onPress={openForm}
          />
        </RowGroup>
      )
    );
  }

  const changeAction = {
    label: t('claims.card.change'),
    'aria-label': t('claims.card.changeLabel'),
    onPress: openForm,
  };
  return (
    <Card>
      <SectionHeader title={t('claims.card.title')} action={isEditable && changeAction} />
      {listFields(session, line).map(([key, value]) => (
        <LabelledValue key={key} label={t(`claims.card.${key}`)} value={value} />
      ))}
      <ClaimAmount line={line} />
      <BandWarning session={session} itemNumber={line.itemNumber} />
    </Card>
  );
}
