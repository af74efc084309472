import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatEvidenceTime } from '../evidenceText';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { cropSignature, isSignaturePath } from '@/domain/signature';
import { useTheme } from '@/theme';

const DRAWING_BOX = { width: 128, height: 60, strokeWidth: 1.75 };
// At the default text size. Larger text moves the drawing below the details.
const MIN_DETAILS_WIDTH = 112;

function SignatureDrawing({ signature }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { viewBox, strokeWidth } = cropSignature(signature.svgPath, DRAWING_BOX);

  return (
    <View accessible role="img" aria-label={t('evidence.signature.drawing', signature)}>
      <Svg width={DRAWING_BOX.width} height={DRAWING_BOX.height} viewBox={viewBox}>
        <Path
          d={signature.svgPath}
          fill="none"
          stroke={colors.text}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The session's signature, or else its `unsignedReason`. */
export function SignatureCard({ session }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { signature, unsignedReason } = session;

  if (!signature) {
    return (
      <Card title={t('evidence.signature.title')}>
        <Text selectable>{t('evidence.signature.notSigned', { reason: unsignedReason })}</Text>
      </Card>
    );
  }

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Column style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <Text variant="subheading" role="heading">
            {t('evidence.signature.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {signature.signerName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`evidence.signer.roles.${signature.signerRole}`)},{' '}
            {formatEvidenceTime(session, signature.signedAt, signature.utcOffsetMin)}
          </Text>
        </Column>
        {isSignaturePath(signature.svgPath) && <SignatureDrawing signature={signature} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 1, flexShrink: 1 } });
