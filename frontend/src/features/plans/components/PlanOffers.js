import InfinityIcon from 'lucide-react-native/icons/infinity';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/ChoiceField';
import { SectionHeader } from '@/components/SectionHeader';
import { RowsSkeleton } from '@/components/Skeleton';
import { useServices } from '@/context/ServicesContext';

const ICONS = { pro: InfinityIcon, provider: Users };

function UnavailableBanner() {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;
  // Without a mail app nothing opens; the message shows the address.
  const openEmail = () => Linking.openURL(`mailto:${supportEmail}`).catch(() => {});

  return (
    <Banner
      title={t('plans.unavailable.title')}
      message={t(`plans.unavailable.${supportEmail ? 'email' : 'contact'}`, { supportEmail })}
      action={supportEmail && { label: t('plans.unavailable.action'), onPress: openEmail }}
    />
  );
}

/** The plans on sale, or why there are none. `query` is the store's list, of which `offers` show. */
export function PlanOffers({ query, offers, selectedId, onSelect }) {
  const { t } = useTranslation();

  if (query.isPending) return <RowsSkeleton rowCounts={[2]} />;
  if (query.error?.code === 'billing_unavailable') return <UnavailableBanner />;
  if (query.isError || offers.length === 0) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Banner tone="warning" message={t('plans.offers.failed')} action={action} />;
  }

  const options = offers.map(({ id, displayPrice }) => ({
    value: id,
    icon: ICONS[id],
    label: t('plans.offers.label', { plan: t(`plans.names.${id}`), price: displayPrice }),
    description: t(`plans.offers.${id}`),
  }));
  return (
    <>
      <SectionHeader title={t('plans.offers.title')} />
      <ChoiceField
        label={t('plans.offers.title')}
        options={options}
        value={selectedId}
        onChange={onSelect}
      />
    </>
  );
}
