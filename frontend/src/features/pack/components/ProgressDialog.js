import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Holds the user on the screen during work that ends in the share sheet. Shown while mounted. */
export function ProgressDialog({ icon, title, message, fraction, onCancel }) {
  const { t } = useTranslation();

  return (
    <Dialog dismissable={false} dismissableBackButton onDismiss={onCancel}>
      <Column gap="lg" role="dialog" aria-label={title} style={styles.content}>
        <Row>
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          </Column>
        </Row>
        <ProgressBar fraction={fraction} label={title} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
