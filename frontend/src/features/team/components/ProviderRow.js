import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { describeAbn } from '../teamText';

import { ListRow } from '@/components/ListRow';

export function ProviderRow({ provider, ...rowProps }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={Building}
      title={provider.name}
      subtitle={describeAbn(t, provider)}
      {...rowProps}
    />
  );
}
