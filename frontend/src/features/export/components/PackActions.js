import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';
import { ProgressDialog } from '@/features/pack';
import { LockableButton } from '@/features/plans';

function PackProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const { completedCount = 0, sessionCount = 0 } = progress ?? {};

  return (
    <ProgressDialog
      icon={FileText}
      title={t('export.pack.creating')}
      message={
        progress
          ? t('export.progress', { completedCount, count: sessionCount })
          : t('export.pack.loading')
      }
      // Printing the cover and joining the pages is a last step, after the sessions.
      fraction={completedCount / (sessionCount + 1)}
      onCancel={onCancel}
    />
  );
}

/** The button, progress and outcome of `pack`, the result of `usePackExport`. */
export function PackActions({ pack, feature, isLocked, isDisabled, onExport }) {
  const { t } = useTranslation();

  return (
    <>
      {pack.error && <ErrorBanner error={pack.error} />}
      {pack.result && (
        <Banner
          tone="success"
          message={t('export.pack.created', { count: pack.result.sessionCount })}
        />
      )}
      {isLocked && (
        <Text variant="caption" color="secondaryText" isCentred maxFontSizeMultiplier={1.3}>
          {t('plans.exportHint', { context: feature })}
        </Text>
      )}
      <LockableButton
        isLocked={isLocked}
        feature={feature}
        label={t('export.pack.action')}
        icon={Share}
        isDisabled={isDisabled}
        onPress={onExport}
      />
      {pack.isExporting && <PackProgress progress={pack.progress} onCancel={pack.cancel} />}
    </>
  );
}
