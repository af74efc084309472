import { useTranslation } from 'react-i18next';

import { BillingCard } from '../components/BillingCard';
import { EvidenceCards } from '../components/EvidenceCards';
import { LocationCard } from '../components/LocationCard';
import { ManualEntryBanner } from '../components/ManualEntryBanner';
import { NotesCard } from '../components/NotesCard';
import { ScoreBreakdown } from '../components/ScoreBreakdown';
import { SessionMark } from '../components/SessionMark';
import { formatSessionDate } from '../sessionText';

import { Banner } from '@/components/Banner';
import { NameHeading } from '@/components/NameHeading';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** Shows an active or ended session read-only. It has no hash yet, so nothing is verified. */
export function OpenSessionBody({ session, notices }) {
  const { t } = useTranslation();
  const { status, client, worker } = session;

  return (
    <>
      <Row>
        <Column isFlexible>
          <NameHeading name={client.name} />
          <Text variant="caption" color="secondaryText">
            {[session.serviceType, formatSessionDate(session)].join(', ')}
          </Text>
        </Column>
        <SessionMark isNoShow={Boolean(session.noShow)} score={session.proofScore} size={56} />
      </Row>
      <ManualEntryBanner session={session} />
      <Banner
        title={t(`shared.session.${status}.title`)}
        message={t(`shared.session.${status}.message`, { name: worker.name })}
      />
      {notices}
      <LocationCard session={session} />
      <BillingCard session={session} />
      <NotesCard text={session.notes} />
      <EvidenceCards session={session} />
      {status === 'ended' && !session.noShow && (
        <>
          <SectionHeader title={t('sessions.score.title')} />
          <ScoreBreakdown session={session} />
        </>
      )}
    </>
  );
}
