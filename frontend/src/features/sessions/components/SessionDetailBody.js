import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { describeDuration, formatSessionDates } from '../sessionText';

import { AmendmentBanner } from './AmendmentBanner';
import { AmendmentLog } from './AmendmentLog';
import { BillingCard } from './BillingCard';
import { EvidenceCards } from './EvidenceCards';
import { FlagsBanner } from './FlagsBanner';
import { HashStatus } from './HashStatus';
import { LocationCard } from './LocationCard';
import { ManualEntryBanner } from './ManualEntryBanner';
import { NotesCard } from './NotesCard';
import { RecordCard } from './RecordCard';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SessionMark } from './SessionMark';

import { Banner } from '@/components/Banner';
import { NameHeading } from '@/components/NameHeading';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { applyAmendments, listAmendments } from '@/domain/amendments';
import { getScoreBand } from '@/domain/proofScore';

function SessionRecord({ session, isAmendable, verification, notices }) {
  const { t } = useTranslation();
  const amended = applyAmendments(session);
  const amendments = listAmendments(session);
  const score = session.proofScore;

  return (
    <>
      <Row>
        <Column isFlexible>
          <NameHeading name={session.client.name} />
          <Text variant="caption" color="secondaryText">
            {[amended.serviceType, formatSessionDates(amended), describeDuration(t, amended)].join(
              ', ',
            )}
          </Text>
        </Column>
        <SessionMark isNoShow={Boolean(session.noShow)} score={score} size={56} />
      </Row>
      <ManualEntryBanner session={session} />
      {amendments.length > 0 && <AmendmentBanner amendments={amendments} />}
      <HashStatus session={session} verification={verification} />
      {notices}
      <FlagsBanner session={session} />
      <LocationCard session={amended} />
      <NotesCard text={amended.notes} />
      <EvidenceCards session={amended} />
      <BillingCard session={amended} isEditable={isAmendable && !amended.isVoided} />
      {amendments.length > 0 && <AmendmentLog session={session} />}
      {!session.noShow && (
        <>
          <SectionHeader
            title={t('sessions.score.title')}
            detail={t('sessions.score.total', {
              score,
              band: t(`sessions.score.bands.${getScoreBand(score)}`),
            })}
          />
          <ScoreBreakdown session={session} />
        </>
      )}
      <RecordCard session={session} />
    </>
  );
}

/** Tampering can leave a record that cannot be rendered. Its hash status must still be shown. */
function UnreadableRecord({ session, verification, error }) {
  const { t } = useTranslation();
  // A verified record is well formed, so `error` is a defect in the app.
  if (verification.status === 'verified') throw error;

  return (
    <>
      <HashStatus session={session} verification={verification} />
      <Banner tone="neutral" message={t('sessions.detail.unreadable')} />
    </>
  );
}

/**
 * Shows a finalised session, from the device's store or from the server, as children of a Screen.
 * It reads no store. `notices` appear below the hash status.
 */
export function SessionDetailBody(props) {
  return (
    <ErrorBoundary
      resetKeys={[props.session]}
      fallbackRender={({ error }) => <UnreadableRecord {...props} error={error} />}
    >
      <SessionRecord {...props} />
    </ErrorBoundary>
  );
}
