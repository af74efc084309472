import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { describeFix } from '../sessionText';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { getScoreBreakdown, MIN_SCORED_NOTES_LENGTH } from '@/domain/proofScore';
import { countCodePoints, trimText } from '@/domain/text';
import { formatCount } from '@/locales/format';

function describeNotes(t, { notes }) {
  const count = countCodePoints(trimText(notes));
  return count < MIN_SCORED_NOTES_LENGTH
    ? t('sessions.score.notesTooShort', { count, minimum: MIN_SCORED_NOTES_LENGTH })
    : t('sessions.score.notesLength', { length: formatCount(count) });
}

const ITEMS = {
  startLocation: { icon: MapPin, describe: (t, session) => describeFix(t, session, 'start') },
  endLocation: { icon: MapPinCheck, describe: (t, session) => describeFix(t, session, 'end') },
  notes: { icon: NotebookPen, describe: describeNotes },
  signature: {
    icon: Signature,
    describe: (t, { signature }) => signature?.signerName ?? t('sessions.score.noSignature'),
  },
  photo: {
    icon: Camera,
    describe: (t, { photos }) => t('sessions.score.photoCount', { count: photos.length }),
  },
  invoice: {
    icon: Receipt,
    describe: (t, { invoice }) => invoice?.fileName ?? t('sessions.score.noInvoice'),
  },
};

/** The points of each kind of evidence. Pass the original session: amendments earn no points. */
export function ScoreBreakdown({ session }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {getScoreBreakdown(session).map(({ key, points, maxPoints }) => {
        const title = t(`sessions.score.items.${key}`);
        const detail = ITEMS[key].describe(t, session);
        return (
          <ListRow
            key={key}
            accessible
            role="group"
            aria-label={t('sessions.score.itemLabel', { title, detail, points, maxPoints })}
            icon={ITEMS[key].icon}
            tone={points === maxPoints ? 'brand' : 'warning'}
            title={title}
            subtitle={detail}
            trailing={
              <Text variant="caption" color="secondaryText" isTabular>
                <Text variant="labelLarge">{points}</Text>/{maxPoints}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}
