import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Column, Row } from './Stack';

import { radius, spacing, useTheme } from '@/theme';

function renderCopies(count, renderCopy) {
  return Array.from({ length: count }, (_, index) => renderCopy(index));
}

/** Wraps a skeleton, so that a screen reader announces it once as loading. */
export function SkeletonFrame({ children }) {
  const { t } = useTranslation();

  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')} accessible>
      {children}
    </Column>
  );
}

/** A grey shape, by default a line of text. `corner` is a key of `radius`. */
export function Placeholder({ width = '100%', height = 12, corner = 'pill' }) {
  const backgroundColor = useTheme().colors.border;
  return <View style={{ width, height, borderRadius: radius[corner], backgroundColor }} />;
}

function TextPlaceholder({ children }) {
  return (
    <Column gap="sm" isFlexible>
      <Placeholder width="55%" height={14} />
      <Placeholder width="80%" height={10} />
      {children}
    </Column>
  );
}

/** Stands in for `cardCount` list cards, below any `children`. Session cards have badges. */
export function Skeleton({ cardCount = 3, hasBadges = true, children }) {
  return (
    <SkeletonFrame>
      {children}
      {renderCopies(cardCount, (index) => (
        <Card key={index}>
          <Row>
            <Placeholder width={48} height={48} />
            <TextPlaceholder>
              {hasBadges && (
                <Row gap="sm">
                  <Placeholder width={56} height={22} />
                  <Placeholder width={80} height={22} />
                </Row>
              )}
            </TextPlaceholder>
          </Row>
        </Card>
      ))}
    </SkeletonFrame>
  );
}

/** Stands in for a RowGroup per entry of `rowCounts`, below any `children`. */
export function RowsSkeleton({ rowCounts, children }) {
  return (
    <SkeletonFrame>
      {children}
      {rowCounts.map((rowCount, groupIndex) => (
        <RowGroup key={groupIndex}>
          {renderCopies(rowCount, (index) => (
            <Row key={index} style={styles.row}>
              <Placeholder width={40} height={40} corner="control" />
              <TextPlaceholder />
            </Row>
          ))}
        </RowGroup>
      ))}
    </SkeletonFrame>
  );
}

/** Stands in for a card of `fieldCount` fields, below any `children`. */
export function FormSkeleton({ fieldCount, children }) {
  return (
    <SkeletonFrame>
      {children}
      <Card>
        <Column gap="xl">
          {renderCopies(fieldCount, (index) => (
            <Placeholder key={index} height={56} corner="control" />
          ))}
        </Column>
      </Card>
    </SkeletonFrame>
  );
}

/** Stands in for a search field above a list of cards. */
export function SearchListSkeleton({ hasBadges }) {
  return (
    <Skeleton cardCount={4} hasBadges={hasBadges}>
      <Placeholder height={48} corner="control" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
