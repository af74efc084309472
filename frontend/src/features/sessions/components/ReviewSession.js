import Locate from 'lucide-react-native/icons/locate';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useFinishCorrection } from '../hooks/useFinishCorrection';
import { useLocationCapture } from '../hooks/useLocationCapture';
import { useNotesDraft } from '../hooks/useNotesDraft';
import { useDiscardSession, useFinaliseSession } from '../hooks/useSessionActions';
import { RecordIncidentRow } from '../incidents/RecordIncidentRow';
import { SessionIncidents } from '../incidents/SessionIncidents';

import { BillingCard } from './BillingCard';
import { EditableEvidenceCards } from './EvidenceCards';
import { FinishTimeRow } from './FinishTimeRow';
import { FlagsBanner } from './FlagsBanner';
import { LocationBanner } from './LocationBanner';
import { LocationCard } from './LocationCard';
import { ManualEntryBanner } from './ManualEntryBanner';
import { NotesEditor } from './NotesEditor';
import { NotesScreen } from './NotesScreen';
import { ReviewSummary } from './ReviewSummary';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SyncBanner } from './SyncBanner';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { getManualEntry, listLocationEdges } from '@/domain/entryMode';
import { getFix } from '@/domain/locationFix';
import { FreePointsBanner } from '@/features/plans';

export function ReviewSession({ session }) {
  const { t } = useTranslation();
  const notes = useNotesDraft(session);
  const { noShow } = session;
  const edge = noShow ? 'start' : 'end';
  const location = useLocationCapture(session, edge);
  const hasLocation = listLocationEdges(session).includes(edge);
  const isLocating = hasLocation && location.status === 'locating';
  const finalise = useFinaliseSession(session, notes, isLocating);
  const discard = useDiscardSession(session, notes);
  const finish = useFinishCorrection(session);

  const draftSession = { ...finish.correctedSession, notes: notes.text };
  const error = finalise.error ?? discard.error;

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Text variant="caption" color="secondaryText" isCentred maxFontSizeMultiplier={1.3}>
        {t('sessions.review.lockNotice')}
      </Text>
      <Button
        label={t('sessions.review.finalise')}
        icon={Lock}
        isLoading={finalise.isPending}
        onPress={finalise.mutate}
      />
    </>
  );

  return (
    <NotesScreen notes={notes} title={t('sessions.review.title')} footer={footer}>
      <ReviewSummary session={draftSession} />
      {session.syncState === 'failed' && <SyncBanner session={session} />}
      {isLocating && (
        <Banner
          icon={Locate}
          message={t(noShow ? 'claims.noShow.locating' : 'sessions.review.locating')}
        />
      )}
      {hasLocation && <LocationBanner location={location} isNoShow={Boolean(noShow)} />}
      <ManualEntryBanner session={session} />
      <FlagsBanner session={session} />
      {noShow && getFix(session, edge) && <LocationCard session={session} />}
      {!noShow && <ScoreBreakdown session={draftSession} isEditable />}
      <FreePointsBanner session={session} />
      <NotesEditor notes={notes} promptsKey={noShow && 'claims.noShow.notes'} />
      <EditableEvidenceCards session={session} />
      <BillingCard session={draftSession} isEditable />
      <SessionIncidents session={session} />
      <RowGroup>
        {!getManualEntry(session) && <FinishTimeRow finish={finish} />}
        <RecordIncidentRow sessionId={session.id} />
      </RowGroup>
      <Button
        label={t('sessions.discard.action')}
        icon={Trash}
        variant="dangerText"
        onPress={discard.mutate}
      />
    </NotesScreen>
  );
}
