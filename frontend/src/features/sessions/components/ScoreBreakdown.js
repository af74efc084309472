import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { formatEvidenceTime } from '../evidenceText';
import { EVIDENCE_KINDS, useEvidenceEntryPoints } from '../hooks/useEvidenceEntryPoints';
import { describeFix } from '../sessionText';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { applyAmendments } from '@/domain/amendments';
import { getScoreBreakdown, MIN_SCORED_NOTES_LENGTH } from '@/domain/proofScore';
import { countCodePoints, trimText } from '@/domain/text';
import { LockBadge, usePlanLock } from '@/features/plans';
import { formatCount } from '@/locales/format';

function describeNotes(t, { notes }) {
  const count = countCodePoints(trimText(notes));
  return count < MIN_SCORED_NOTES_LENGTH
    ? t('sessions.score.notesTooShort', { count, minimum: MIN_SCORED_NOTES_LENGTH })
    : t('sessions.score.notesLength', { length: formatCount(count) });
}

function describeSignature(t, session) {
  const { signature } = session;
  if (!signature) return t('sessions.score.noSignature');
  return `${signature.signerName}, ${formatEvidenceTime(session, signature.signedAt, signature.utcOffsetMin)}`;
}

function describeInvoice(t, session) {
  if (session.invoice) return session.invoice.fileName;
  const isLinkedLater = Boolean(applyAmendments(session).invoice);
  return t(isLinkedLater ? 'evidence.invoice.linkedLater' : 'sessions.score.noInvoice');
}

const ITEMS = {
  startLocation: { icon: MapPin, describe: (t, session) => describeFix(t, session, 'start') },
  endLocation: { icon: MapPinCheck, describe: (t, session) => describeFix(t, session, 'end') },
  notes: { icon: NotebookPen, describe: describeNotes },
  signature: { icon: Signature, describe: describeSignature },
  photo: {
    icon: Camera,
    describe: (t, { photos }) => t('sessions.score.photoCount', { count: photos.length }),
  },
  invoice: { icon: Receipt, describe: describeInvoice },
};

function ScoreRow({ session, item: { key, points, maxPoints }, isLocked, onPress }) {
  const { t } = useTranslation();
  const isAddable = Boolean(onPress) && !isLocked && points === 0;
  const title = t(`sessions.score.items.${key}`);
  const detail =
    isAddable && key === 'invoice'
      ? t('evidence.invoice.laterHint')
      : ITEMS[key].describe(t, session);

  const trailing = isAddable ? (
    <Text variant="label" color="primary">
      {t('evidence.addPoints', { points: maxPoints })}
    </Text>
  ) : (
    <Text variant="caption" color="secondaryText" isTabular>
      <Text variant="labelLarge">{points}</Text>/{maxPoints}
    </Text>
  );

  const label = t('sessions.score.itemLabel', { title, detail, points, maxPoints });

  return (
    <ListRow
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={isLocked ? t('plans.lockedLabel', { label }) : label}
      icon={ITEMS[key].icon}
      tone={points === maxPoints ? 'brand' : 'warning'}
      title={title}
      subtitle={detail}
      trailing={isLocked ? <LockBadge feature={key} /> : trailing}
      onPress={onPress}
    />
  );
}

function EditableScoreRow({ session, item }) {
  const { openEvidence } = useEvidenceEntryPoints();
  const { isLocked, runIfUnlocked } = usePlanLock(item.key, { session });
  const onPress = () => runIfUnlocked(() => openEvidence(item.key, session.id));
  return <ScoreRow session={session} item={item} isLocked={isLocked} onPress={onPress} />;
}

/**
 * The points of each kind of evidence. Pass the original session: amendments earn no points.
 * With `isEditable`, the rows of the evidence that can still be added open its screen.
 */
export function ScoreBreakdown({ session, isEditable }) {
  return (
    <RowGroup>
      {getScoreBreakdown(session).map((item) => {
        const canOpen = isEditable && EVIDENCE_KINDS.includes(item.key);
        const Row = canOpen ? EditableScoreRow : ScoreRow;
        return <Row key={item.key} session={session} item={item} />;
      })}
    </RowGroup>
  );
}
