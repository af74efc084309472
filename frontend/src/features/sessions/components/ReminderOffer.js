import { useMutation, useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useToast } from '@/components/ToastProvider';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

/** The only way to the notification prompt, so that it never interrupts the start of a visit. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { sessionReminder } = useAccount();
  const showToast = useToast();
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  const request = useMutation({
    mutationFn: async () => {
      await sessionReminder.requestPermission();
      const { data } = await permission.refetch();
      showToast(t(`sessions.reminder.${data === 'granted' ? 'enabled' : 'refused'}`));
    },
  });

  return (
    permission.data === 'undetermined' && (
      <>
        <RowGroup>
          <ListRow
            icon={BellRing}
            title={t('sessions.reminder.offer')}
            subtitle={t('sessions.reminder.offerHint')}
            onPress={request.mutate}
          />
        </RowGroup>
        {request.error && <ErrorBanner error={request.error} />}
      </>
    )
  );
}
