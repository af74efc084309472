import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareCard } from './ShareCard';

import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

export function ShareList({ client, shares, canInvite }) {
  const { t } = useTranslation();
  const { name } = client;

  if (shares.length === 0) {
    return (
      <EmptyState
        icon={UserPlus}
        title={t('sharing.empty.title')}
        message={t('sharing.empty.message', { name })}
      />
    );
  }

  const sections = Object.entries({
    current: shares.filter(({ status }) => status !== 'revoked'),
    revoked: shares.filter(({ status }) => status === 'revoked'),
  }).filter(([, sectionShares]) => sectionShares.length > 0);

  return (
    <>
      <Text color="secondaryText">{t('sharing.description', { name })}</Text>
      {sections.map(([key, sectionShares]) => (
        <Fragment key={key}>
          <SectionHeader title={t(`sharing.sections.${key}`)} />
          {sectionShares.map((share) => (
            <ShareCard key={share.id} client={client} share={share} canInvite={canInvite} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
