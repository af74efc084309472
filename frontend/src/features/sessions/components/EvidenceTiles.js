import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EVIDENCE_KINDS, useEvidenceEntryPoints } from '../hooks/useEvidenceEntryPoints';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getScoreBreakdown } from '@/domain/proofScore';
import { LockBadge, usePlanLock } from '@/features/plans';
import { spacing } from '@/theme';

const ICONS = { photo: Camera, signature: Signature, invoice: Paperclip };
// At the default text size. Larger text widens the tiles until they wrap.
const MIN_TILE_WIDTH = 88;

function EvidenceTile({ session, kind }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { openEvidence } = useEvidenceEntryPoints();
  const { isLocked, runIfUnlocked } = usePlanLock(kind, { session });
  const { points, maxPoints } = getScoreBreakdown(session).find(({ key }) => key === kind);
  const isAdded = points > 0;

  const title = t(`evidence.tiles.${kind}.title`);
  const status = isAdded
    ? t(`evidence.tiles.${kind}.added`, { photoCount: session.photos.length })
    : t('evidence.tiles.points', { points: maxPoints });

  return (
    <Card
      aria-label={isLocked ? t('plans.lockedLabel', { label: title }) : `${title}, ${status}`}
      onPress={() => runIfUnlocked(() => openEvidence(kind, session.id))}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconTile icon={isAdded ? CircleCheck : ICONS[kind]} tone={isAdded ? 'success' : 'brand'} />
      <Column style={styles.title}>
        <Text variant="label" isCentred>
          {title}
        </Text>
      </Column>
      {isLocked ? (
        <LockBadge feature={kind} />
      ) : (
        <Text variant="caption" color="secondaryText" isCentred>
          {status}
        </Text>
      )}
    </Card>
  );
}

/** The buttons that add a photo, a signature and an invoice to an open session. */
export function EvidenceTiles({ session }) {
  return (
    <Row gap="sm" isWrapping style={styles.tiles}>
      {EVIDENCE_KINDS.map((kind) => (
        <EvidenceTile key={kind} session={session} kind={kind} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', paddingHorizontal: spacing.xs },
});
