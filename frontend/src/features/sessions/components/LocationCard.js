import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFix } from '../sessionText';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServices } from '@/context/ServicesContext';
import { listLocationEdges } from '@/domain/entryMode';
import { formatCoordinate, getFix, SESSION_EDGES } from '@/domain/locationFix';
import { formatTime } from '@/locales/format';
import { radius, spacing, useTheme } from '@/theme';

function EdgeDetails({ session, edge }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fix = getFix(session, edge);
  const utcOffsetMin = session[`${edge}UtcOffsetMin`];
  const time = formatTime(session[`${edge}At`], utcOffsetMin);
  const textKey = session.noShow ? 'claims.noShow' : 'sessions.detail';

  return (
    <Column accessible style={styles.edge}>
      <Row gap="sm">
        <View style={[styles.dot, { backgroundColor: colors[`${edge}Pin`] }]} />
        <Text variant="label">{t(`${textKey}.${edge}Time`, { time })}</Text>
      </Row>
      {fix && (
        <Text variant="small" color="secondaryText" selectable>
          {formatCoordinate(fix.lat)}, {formatCoordinate(fix.lng)}
        </Text>
      )}
      {listLocationEdges(session).includes(edge) && (
        <Text variant="small" color="secondaryText">
          {describeFix(t, session, edge)}
        </Text>
      )}
      {fix && session.noShow && (
        <Text variant="small" color="secondaryText">
          {t('claims.noShow.fixTime', { time: formatTime(fix.fixAt, utcOffsetMin) })}
        </Text>
      )}
    </Column>
  );
}

/** The times and coordinates of both ends, below a map when the device can show one. */
export function LocationCard({ session }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { PinMap } = useServices();

  const pins = SESSION_EDGES.filter((edge) => getFix(session, edge)).map((edge) => ({
    ...getFix(session, edge),
    id: edge,
    color: colors[`${edge}Pin`],
    label: t(`sessions.score.items.${edge}Location`),
  }));

  return (
    <Card style={styles.card}>
      {PinMap && pins.length > 0 && <PinMap pins={pins} isDark={isDark} style={styles.map} />}
      <Row isWrapping style={styles.edges}>
        {SESSION_EDGES.filter((edge) => session[`${edge}At`]).map((edge) => (
          <EdgeDetails key={edge} session={session} edge={edge} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 148 },
  edges: { alignItems: 'flex-start', padding: spacing.lg },
  edge: { flexGrow: 1, minWidth: 140, maxWidth: '100%', gap: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
