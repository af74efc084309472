import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stack';
import { spacing } from '@/theme';

export function SessionSearchBar({ searchText, onChangeText, onFocus, onOpenFilters }) {
  const { t } = useTranslation();

  function openFilters() {
    Keyboard.dismiss();
    onOpenFilters();
  }

  return (
    <Row gap="sm" style={styles.bar}>
      <Column isFlexible>
        <SearchField
          label={t('history.search')}
          value={searchText}
          onChangeText={onChangeText}
          onFocus={onFocus}
        />
      </Column>
      <IconButton
        icon={SlidersHorizontal}
        label={t('history.filters.title')}
        color="primary"
        isOutlined
        onPress={openFilters}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
