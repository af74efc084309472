import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAccount } from '@/context/AccountContext';
import { getErrorMessage } from '@/locales/errorMessages';

const OUTCOME_TONES = {
  activated: 'success',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  pending: 'info',
  queued: 'warning',
  refused: 'error',
};

function MainAction({ checkout, offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = useMutation({ mutationFn: useAccount().syncEngine.syncNow });

  // Buying is not offered meanwhile, so that nobody pays twice.
  if (checkout.isWaiting) {
    const label = t('plans.actions.checkAgain');
    return <Button label={label} isLoading={retry.isPending} onPress={retry.mutate} />;
  }
  if (['activated', 'pending'].includes(checkout.outcome)) {
    return <Button label={t('plans.actions.continue')} onPress={navigation.goBack} />;
  }
  return (
    offer && (
      <Button
        label={t('plans.actions.buy', { plan: t(`plans.names.${offer.id}`) })}
        isLoading={checkout.isBuying}
        isDisabled={checkout.isBusy && !checkout.isBuying}
        onPress={() => checkout.buyPlan(offer.id)}
      />
    )
  );
}

/** The outcome of `checkout`, from `useCheckout`, and the next action. `offer` is the selected one. */
export function CheckoutActions({ checkout, offer, plan }) {
  const { t } = useTranslation();
  const { outcome, error } = checkout;

  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={t(`plans.errors.${error.code}`, { defaultValue: getErrorMessage(t, error) })}
        />
      )}
      {outcome && (
        <Banner
          tone={OUTCOME_TONES[outcome]}
          title={t(`plans.outcomes.${outcome}.title`, { plan: t(`plans.names.${plan}`) })}
          message={t(`plans.outcomes.${outcome}.message`)}
        />
      )}
      <MainAction checkout={checkout} offer={offer} />
    </>
  );
}
