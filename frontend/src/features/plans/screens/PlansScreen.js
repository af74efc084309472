import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutActions } from '../components/CheckoutActions';
import { CurrentPlanCard } from '../components/CurrentPlanCard';
import { PlanComparison } from '../components/PlanComparison';
import { PlanOffers } from '../components/PlanOffers';
import { useCheckout } from '../hooks/useCheckout';
import { usePlan } from '../hooks/usePlan';

import { Button } from '@/components/Button';
import { GradientHeader } from '@/components/GradientHeader';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { FREE_SESSION_LIMIT, includesPlan, listUpgrades, PLAN_BY_FEATURE } from '@/domain/plans';

function PlansHeader({ headline }) {
  const { t } = useTranslation();
  return (
    <GradientHeader isOverlapped topBar={<StackHeader title={t('plans.title')} color="onHeader" />}>
      <Column gap="xs">
        <Text variant="title" role="heading" color="onHeader" maxFontSizeMultiplier={1.5}>
          {t(`plans.headlines.${headline}.title`, { limit: FREE_SESSION_LIMIT })}
        </Text>
        <Text color="onHeader">{t(`plans.headlines.${headline}.message`)}</Text>
      </Column>
    </GradientHeader>
  );
}

/** The route's `reason`, if any, is `sessionLimit` or the locked feature that led here. */
export function PlansScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { syncEngine } = useAccount();
  const usage = usePlan();
  const checkout = useCheckout();
  const reason = route.params?.reason;
  const requiredPlan = PLAN_BY_FEATURE[reason] ?? 'pro';
  const [selectedId, setSelectedId] = useState(requiredPlan);

  const { offersQuery } = checkout;
  const upgrades = listUpgrades(usage.plan, user);
  const offers = (offersQuery.data ?? []).filter(({ id }) => upgrades.includes(id));
  const offer = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const hasFooter = Boolean(offer || checkout.outcome || checkout.error);
  const headline = reason && !includesPlan(usage.plan, requiredPlan) ? reason : usage.plan;
  const showsOffers = upgrades.length > 0 && checkout.outcome !== 'activated';

  return (
    <Screen
      hero={<PlansHeader headline={headline} />}
      footer={hasFooter && <CheckoutActions checkout={checkout} offer={offer} plan={usage.plan} />}
      onRefresh={() => Promise.all([syncEngine.syncNow(), offersQuery.refetch()])}
    >
      <CurrentPlanCard usage={usage} />
      {showsOffers && !checkout.isWaiting && (
        <PlanOffers
          query={offersQuery}
          offers={offers}
          selectedId={offer?.id}
          onSelect={setSelectedId}
        />
      )}
      <PlanComparison />
      {offersQuery.isSuccess && (
        <>
          <Button
            variant="text"
            label={t('plans.actions.restore')}
            isLoading={checkout.isBusy && !checkout.isBuying}
            isDisabled={checkout.isBuying}
            onPress={checkout.restorePurchases}
          />
          <Text variant="small" color="secondaryText" isCentred>
            {t('plans.terms')}
          </Text>
        </>
      )}
    </Screen>
  );
}
