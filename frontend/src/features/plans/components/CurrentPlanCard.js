import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { describePlanStatus } from '../planText';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { FREE_SESSION_LIMIT } from '@/domain/plans';
import { formatDeviceDate } from '@/locales/format';

/** `usage` is the result of `usePlan`. */
export function CurrentPlanCard({ usage }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { plan, usedCount = 0 } = usage;
  const isFree = plan === 'free';
  const status = describePlanStatus(t, user, usage);

  return (
    <Card>
      <Row>
        <IconTile icon={BadgeCheck} />
        <Column isFlexible>
          <Row gap="sm" isWrapping>
            <Text variant="labelLarge">{t(`plans.titles.${plan}`)}</Text>
            <Badge tone="brand" label={t('plans.current')} />
          </Row>
          <Text variant="caption" color="secondaryText">
            {status}
          </Text>
        </Column>
      </Row>
      {isFree && user.role !== 'viewer' && (
        <ProgressBar fraction={usedCount / FREE_SESSION_LIMIT} label={status} />
      )}
      {isFree && user.planEndsAt && (
        <Text variant="caption" color="secondaryText">
          {t('plans.status.lapsed', { date: formatDeviceDate(user.planEndsAt) })}
        </Text>
      )}
    </Card>
  );
}
