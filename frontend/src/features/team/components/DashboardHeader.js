import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeekPicker } from './WeekPicker';
import { WeekStats } from './WeekStats';

import { GradientHeader, HeaderPill } from '@/components/GradientHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countUsedSeats } from '@/domain/providers';
import { ROUTES } from '@/navigation/routes';
import { spacing } from '@/theme';

const MAX_TITLE_LENGTH = 36;

/** `provider` and `totals` are absent while they load. */
export function DashboardHeader({ name, week, provider, totals, isOverlapped }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seats = provider && { used: countUsedSeats(provider), limit: provider.seatLimit };

  return (
    <GradientHeader isOverlapped={isOverlapped} style={styles.content}>
      <Column gap="sm">
        <Row gap="xs" style={styles.controls}>
          <WeekPicker week={week} />
          <HeaderPill
            icon={Users}
            label={t(seats ? 'team.seats.short' : 'team.title', seats)}
            aria-label={t(seats ? 'team.seats.label' : 'team.manage', seats)}
            onPress={() => navigation.navigate(ROUTES.TEAM)}
          />
        </Row>
        <Text
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {name}
        </Text>
      </Column>
      <WeekStats counts={totals} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  controls: { justifyContent: 'space-between' },
});
