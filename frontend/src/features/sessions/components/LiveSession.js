import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';

import { useDurationCapPrompt } from '../hooks/useDurationCap';
import { useLocationCapture } from '../hooks/useLocationCapture';
import { useNotesDraft } from '../hooks/useNotesDraft';
import { useEndSession } from '../hooks/useSessionActions';
import { RecordIncidentRow } from '../incidents/RecordIncidentRow';
import { SessionIncidents } from '../incidents/SessionIncidents';

import { ClientDetailsCard } from './ClientDetailsCard';
import { DurationCapBanner } from './DurationCapBanner';
import { EditableEvidenceCards } from './EvidenceCards';
import { EvidenceTiles } from './EvidenceTiles';
import { LiveHeader } from './LiveHeader';
import { LocationBanner } from './LocationBanner';
import { LocationPill } from './LocationPill';
import { NotesEditor } from './NotesEditor';
import { NotesScreen } from './NotesScreen';
import { PreviousNotesCard } from './PreviousNotesCard';
import { ReminderOffer } from './ReminderOffer';
import { ScoreProgressCard } from './ScoreProgressCard';
import { SyncBanner } from './SyncBanner';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { RowGroup } from '@/components/RowGroup';

export function LiveSession({ session }) {
  const { t } = useTranslation();
  const notes = useNotesDraft(session);
  const location = useLocationCapture(session, 'start');
  const end = useEndSession(session, notes);
  const hasReachedCap = useDurationCapPrompt(session, end.mutate);

  const hero = (
    <LiveHeader session={session}>
      <LocationPill location={location} />
    </LiveHeader>
  );
  const footer = (
    <>
      {end.error && <ErrorBanner error={end.error} />}
      <Button
        label={t('sessions.live.end')}
        icon={CircleStop}
        isLoading={end.isPending}
        onPress={end.mutate}
      />
    </>
  );

  return (
    <NotesScreen notes={notes} title={session.client.name} hero={hero} footer={footer}>
      {session.syncState === 'failed' && <SyncBanner session={session} />}
      {hasReachedCap && <DurationCapBanner />}
      <LocationBanner location={location} />
      <NotesEditor notes={notes} />
      <EvidenceTiles session={session} />
      <ScoreProgressCard session={{ ...session, notes: notes.text }} />
      <EditableEvidenceCards session={session} />
      <ClientDetailsCard clientId={session.clientId} />
      <PreviousNotesCard session={session} />
      <SessionIncidents session={session} />
      <RowGroup>
        <RecordIncidentRow sessionId={session.id} />
      </RowGroup>
      <ReminderOffer />
    </NotesScreen>
  );
}
