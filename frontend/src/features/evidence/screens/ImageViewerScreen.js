import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { ZoomableImage } from '../components/ZoomableImage';

import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { listContentStyle, Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useEvidenceFileUri } from '@/features/sessions/hooks/useEvidenceFile';
import { darkTheme, ThemeContext } from '@/theme';

function EvidenceImage({ sessionId, image, onSwipe }) {
  const { t } = useTranslation();
  const query = useEvidenceFileUri(sessionId, image.storageKey);
  const spinner = (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={darkTheme.colors.primary}
      style={styles.flexible}
    />
  );

  if (query.data) return <ZoomableImage uri={query.data} label={image.title} onSwipe={onSwipe} />;

  // At large text sizes, Retry is below the fold.
  return (
    <ScrollView contentContainerStyle={listContentStyle}>
      <QueryContent query={query} skeleton={spinner} />
    </ScrollView>
  );
}

/** Each of the route's `images` is `{storageKey, title, caption}`, so no stored session is needed. */
export function ImageViewerScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, images, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];

  function moveIndex(step) {
    setIndex((index + step + images.length) % images.length);
  }

  function renderStepButton(step, icon, labelKey) {
    return (
      images.length > 1 && (
        <IconButton isOutlined icon={icon} label={t(labelKey)} onPress={() => moveIndex(step)} />
      )
    );
  }

  const footer = (
    <Row>
      {renderStepButton(-1, ChevronLeft, 'evidence.photos.previous')}
      <Text isCentred aria-live="polite" numberOfLines={3} style={styles.flexible}>
        {image.caption}
      </Text>
      {renderStepButton(1, ChevronRight, 'evidence.photos.next')}
    </Row>
  );

  return (
    <ThemeContext value={darkTheme}>
      <Screen title={image.title} footer={footer} isScrollable={false}>
        <EvidenceImage key={index} sessionId={sessionId} image={image} onSwipe={moveIndex} />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
