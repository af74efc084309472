import { useTranslation } from 'react-i18next';

import { ClientsLoader } from '../components/ClientsLoader';
import { StartSessionForm } from '../components/StartSessionForm';

export function StartSessionScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClientsLoader title={t('sessions.start.title')} clientId={route.params?.clientId}>
      {(formProps) => <StartSessionForm {...formProps} />}
    </ClientsLoader>
  );
}
