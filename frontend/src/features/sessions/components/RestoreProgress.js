import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';

/** Shown while a new device downloads the account's sessions. */
export function RestoreProgress({ style }) {
  const { t } = useTranslation();
  const { needsSignIn } = useAuth();
  const { restore, isOnline, errorCode } = useSyncStatus();
  const isPaused = !isOnline || needsSignIn || Boolean(errorCode);
  const title = t(`sync.restore.${isPaused ? 'paused' : 'title'}`);

  return (
    restore && (
      <Card style={style}>
        <Row>
          <IconTile icon={CloudDownload} tone={isPaused ? 'warning' : 'info'} />
          <Column isFlexible>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondaryText" isTabular>
              {t('sync.restore.progress', restore)}
            </Text>
          </Column>
        </Row>
        <ProgressBar label={title} fraction={restore.restoredCount / restore.totalCount} />
        <Text variant="caption" color="secondaryText">
          {t(`sync.restore.${isPaused ? 'pausedHint' : 'hint'}`)}
        </Text>
      </Card>
    )
  );
}
