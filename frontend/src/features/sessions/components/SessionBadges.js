import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { describeEntryMode } from '../sessionText';

import { ScoreBadge } from './ScoreRing';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';

const BADGE_STYLES = {
  active: { tone: 'brand', icon: CircleDot },
  ended: { tone: 'neutral' },
  finalised: { tone: 'neutral', icon: Lock },
  voided: { tone: 'error', icon: Ban },
  amended: { tone: 'info' },
  noLocation: { tone: 'neutral' },
  flagged: { tone: 'warning', icon: Flag },
  notSynced: { tone: 'warning', icon: CloudOff },
  syncFailed: { tone: 'error', icon: CircleAlert },
};

// A session that is read from the server has no `syncState`.
const SYNC_BADGES = { local: 'notSynced', syncing: 'notSynced', failed: 'syncFailed' };

/** `name` is a key of BADGE_STYLES. */
export function SessionBadge({ name }) {
  const { t } = useTranslation();

  return <Badge label={t(`sessions.badges.${name}`)} {...BADGE_STYLES[name]} />;
}

/** Marks a no-show or a visit that was entered later. The props are those of a summary. */
export function EntryModeBadge({ noShowKind, isEnteredLater }) {
  const { t } = useTranslation();
  const label = describeEntryMode(t, { noShowKind, isEnteredLater });

  return label ? <Badge label={label} tone="warning" /> : null;
}

export function SessionBadges({ summary }) {
  const { noShowKind, isEnteredLater } = summary;
  const isScored = summary.status !== 'active' && !noShowKind;
  const names = [
    summary.isVoided ? 'voided' : summary.status,
    summary.isAmended && !summary.isVoided && 'amended',
    summary.isLocationMissing && isScored && !isEnteredLater && 'noLocation',
    summary.isFlagged && 'flagged',
    SYNC_BADGES[summary.syncState],
  ].filter(Boolean);

  return (
    <Row gap="xs" isWrapping>
      {isScored && <ScoreBadge score={summary.proofScore} />}
      <EntryModeBadge noShowKind={noShowKind} isEnteredLater={isEnteredLater} />
      {names.map((name) => (
        <SessionBadge key={name} name={name} />
      ))}
    </Row>
  );
}
