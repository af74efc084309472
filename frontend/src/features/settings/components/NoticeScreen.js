import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** A screen that takes the place of the whole app. Its other props are those of EmptyState. */
export function NoticeScreen({ footer, children, ...noticeProps }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')} footer={footer}>
      <EmptyState {...noticeProps} />
      {children}
    </Screen>
  );
}
