import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignatureCapture } from '../hooks/useSignatureCapture';

import { SignatureSaved } from './SignatureSaved';
import { SignatureStatement } from './SignatureStatement';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/locales/errorMessages';
import { ROUTES } from '@/navigation/routes';
import { createThemedStyles, radius, spacing, useTheme } from '@/theme';

function SignerRow({ signer, clientName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row>
      <Column isFlexible accessible>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {signer.signerName}
        </Text>
        <Text color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t(`evidence.signer.roles.${signer.signerRole}`)}
        </Text>
      </Column>
      <Button
        label={t('evidence.signer.change')}
        aria-label={t('evidence.signer.changeLabel')}
        variant="text"
        onPress={() => navigation.navigate(ROUTES.SIGNER, { signer, clientName })}
      />
    </Row>
  );
}

export function SignatureCapture({ session, signer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { SignaturePad } = useServices();
  const padRef = useRef(null);
  const { changeDrawing, accept, openUnsignedReason } = useSignatureCapture(session.id, signer);
  const errorMessage = accept.error && getErrorMessage(t, accept.error);
  useAnnouncement(errorMessage);

  if (accept.isSuccess) return <SignatureSaved session={session} />;

  const headerAction = (
    <Button
      label={t('evidence.unsigned.title')}
      variant="text"
      onPress={openUnsignedReason}
      style={styles.headerAction}
    />
  );
  const footer = (
    <Row>
      <Button
        label={t('common.clear')}
        icon={Eraser}
        variant="secondary"
        onPress={() => padRef.current.clear()}
        style={styles.action}
      />
      <Button
        label={t('evidence.signature.accept')}
        icon={Check}
        isLoading={accept.isPending}
        onPress={accept.mutate}
        style={styles.action}
      />
    </Row>
  );
  const prompt = t(`evidence.signature.${session.signature ? 'replacePrompt' : 'prompt'}`);

  return (
    <Screen
      title={t('evidence.signature.title')}
      headerAction={headerAction}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.content}>
        <SignatureStatement session={session} signerRole={signer.signerRole} />
        <View style={[styles.frame, accept.isError && styles.invalidFrame]}>
          <SignaturePad
            ref={padRef}
            penColor={colors.text}
            backgroundColor={colors.surface}
            onChange={changeDrawing}
            style={styles.pad}
          />
          {/* Drawn over the pad, because resizing the pad would move the strokes. */}
          <View style={[styles.guide, accept.isError && styles.invalidGuide]}>
            <Text
              variant="bodyLarge"
              color="secondaryText"
              tone={accept.isError ? 'error' : undefined}
              role={accept.isError ? 'alert' : undefined}
              aria-live="polite"
              isCentred
              maxFontSizeMultiplier={1.3}
            >
              {errorMessage ?? prompt}
            </Text>
          </View>
        </View>
        <SignerRow signer={signer} clientName={session.client.name} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  headerAction: { marginRight: spacing.sm },
  action: { flex: 1, minHeight: 60 },
  frame: {
    flexGrow: 1,
    flexBasis: 170,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalidFrame: { borderColor: colors.tones.error.text },
  pad: { flex: 1 },
  guide: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
    pointerEvents: 'none',
  },
  invalidGuide: {
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderTopWidth: 0,
    backgroundColor: colors.tones.error.fill,
  },
}));
