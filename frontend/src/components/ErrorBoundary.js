import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';

import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/theme';

function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

export function ErrorBoundary({ children }) {
  const { crashReporter } = useServices();

  return (
    <ReactErrorBoundary FallbackComponent={RecoveryScreen} onError={crashReporter.reportError}>
      {children}
    </ReactErrorBoundary>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
