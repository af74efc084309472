import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoMatchingSessions({ searchText, onClear }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('history.noResults.title')}
      message={t(`history.noResults.${searchText ? 'searchMessage' : 'filterMessage'}`)}
      action={{ label: t('history.noResults.action'), variant: 'secondary', onPress: onClear }}
    />
  );
}
