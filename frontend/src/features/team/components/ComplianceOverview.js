import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PenOff from 'lucide-react-native/icons/pen-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const CHECKS = [
  { compliance: 'unsigned', countName: 'unsignedCount', icon: PenOff },
  { compliance: 'no_location', countName: 'noLocationCount', icon: MapPinOff },
  { compliance: 'not_finalised', countName: 'notFinalisedCount', icon: CircleDashed },
  { compliance: 'flagged', countName: 'flaggedCount', icon: Flag },
];

function CheckTile({ compliance, icon, count, onOpen }) {
  const { t } = useTranslation();
  const title = t(`team.compliance.${compliance}.title`);
  const hasSessions = count > 0;

  return (
    <Card
      accessible
      role={hasSessions ? 'button' : 'group'}
      aria-label={t('team.compliance.summary', { title, count })}
      onPress={hasSessions ? () => onOpen(compliance) : undefined}
      style={styles.tile}
    >
      <Row gap="sm">
        <IconTile
          icon={hasSessions ? icon : CircleCheck}
          tone={hasSessions ? 'warning' : 'success'}
        />
        <Column isFlexible>
          <Text variant="heading" isTabular>
            {count}
          </Text>
          <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** How many of the sessions in `counts` fail each check. `onOpen` receives the check's name. */
export function ComplianceOverview({ counts, onOpen }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('team.compliance.title')} />
      <Row gap="sm" isWrapping style={styles.grid}>
        {CHECKS.map(({ countName, ...check }) => (
          <CheckTile key={countName} {...check} count={counts[countName]} onOpen={onOpen} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
});
