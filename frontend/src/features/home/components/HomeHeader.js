import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncPill } from './SyncPill';

import { GradientHeader, HeaderStats } from '@/components/GradientHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { FREE_SESSION_LIMIT } from '@/domain/plans';
import { HOUR_MS } from '@/domain/time';
import { usePlan } from '@/features/plans';

function getDayPeriod(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function buildStats(t, { plan, usedCount }, home) {
  const noValue = t('home.stats.noValue');
  const totals = home?.weekTotals;
  const usage =
    usedCount === undefined
      ? noValue
      : t('home.stats.usage', {
          used: Math.min(usedCount, FREE_SESSION_LIMIT),
          limit: FREE_SESSION_LIMIT,
        });
  const hours = totals && Math.round((totals.durationMs / HOUR_MS) * 10) / 10;

  return [
    { value: totals?.sessionCount ?? noValue, label: t('home.stats.thisWeek') },
    { value: hours ?? noValue, label: t('home.stats.hours', { count: hours ?? 0 }) },
    { value: totals?.averageScore ?? noValue, label: t('home.stats.averageScore') },
    plan === 'free'
      ? { value: usage, label: t('home.plans.free') }
      : { value: t(`home.plans.${plan}`), label: t('home.stats.unlimited') },
  ];
}

/** `home` is the data of `useHomeData`, and is absent while that loads. */
export function HomeHeader({ nowMs, home, isOverlapped }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const planUsage = usePlan();
  const [firstName] = user.name.split(' ');

  return (
    <GradientHeader isOverlapped={isOverlapped}>
      <Row>
        <Column isFlexible accessible role="heading" style={styles.greeting}>
          <Text color="onHeader" maxFontSizeMultiplier={1.5}>
            {t(`home.greeting.${getDayPeriod(nowMs)}`)}
          </Text>
          <Text variant="title" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {firstName}
          </Text>
        </Column>
        <SyncPill />
      </Row>
      <HeaderStats stats={buildStats(t, planUsage, home)} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ greeting: { minWidth: '45%' } });
