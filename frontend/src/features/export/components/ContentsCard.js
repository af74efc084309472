import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Files from 'lucide-react-native/icons/files';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { MAX_SESSIONS_PER_PART } from '@/features/pack';
import { formatDuration } from '@/locales/format';
import { createThemedStyles, spacing, useTheme } from '@/theme';

function listNotes({ contents, unavailablePhotoCount, format }) {
  const { includedCount, unfinalisedCount, voidedCount, unsyncedSummaries } = contents;
  const partCount = Math.ceil(includedCount / MAX_SESSIONS_PER_PART);
  const commonNotes = [
    { key: 'unfinalised', icon: CircleDashed, tone: 'warning', count: unfinalisedCount },
    { key: 'voided', icon: Ban, tone: 'neutral', count: voidedCount },
    { key: 'noShows', icon: CalendarX, tone: 'neutral', count: contents.noShowCount },
    { key: 'accountData', icon: UserRound, tone: 'info', count: contents.hasAccountData ? 1 : 0 },
  ];
  const pdfNotes = [
    { key: 'unsynced', icon: CloudOff, tone: 'warning', count: unsyncedSummaries.length },
    { key: 'unavailablePhotos', icon: ImageOff, tone: 'warning', count: unavailablePhotoCount },
    { key: 'parts', icon: Files, tone: 'neutral', count: partCount > 1 ? partCount : 0 },
  ];
  return [...commonNotes, ...(format === 'pdf' ? pdfNotes : [])].filter(({ count }) => count > 0);
}

function describeTotals(t, { includedCount, totals }) {
  if (includedCount === 0) return t('export.contents.noneHint');
  const duration = formatDuration(totals.durationMs);
  if (totals.averageScore === null) return duration;
  return t('export.contents.totals', { duration, score: totals.averageScore });
}

/** The live count of what the export includes, and of what it leaves out or marks. */
export function ContentsCard(props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const { includedCount } = props.contents;
  const notes = listNotes(props);

  return (
    <Card aria-live="polite">
      <Row>
        <IconTile
          icon={includedCount > 0 ? CircleCheck : SearchX}
          tone={includedCount > 0 ? 'success' : 'neutral'}
        />
        <Column isFlexible>
          <Text variant="subheading" role="heading">
            {t('export.contents.included', { count: includedCount })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {describeTotals(t, props.contents)}
          </Text>
        </Column>
      </Row>
      {notes.length > 0 && (
        <Column gap="sm" style={styles.notes}>
          {notes.map(({ key, icon: Icon, tone, count }) => (
            <Row key={key}>
              <Icon size={18} color={tones[tone].text} />
              <Column isFlexible>
                <Text variant="caption">{t(`export.contents.${key}`, { count })}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notes: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
