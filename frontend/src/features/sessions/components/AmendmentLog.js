import { useTranslation } from 'react-i18next';

import { describeInvoiceDetails } from '../evidenceText';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { listAmendmentChanges } from '@/domain/amendments';
import { describeBilling } from '@/locales/claimText';
import { formatDateTime } from '@/locales/format';
import { createThemedStyles, radius, spacing } from '@/theme';

// `void` has no value to show.
const VALUE_FORMATTERS = {
  startAt: (session) => formatDateTime(session.startAt, session.startUtcOffsetMin),
  endAt: (session) => formatDateTime(session.endAt, session.endUtcOffsetMin),
  serviceType: ({ serviceType }) => serviceType,
  notes: ({ notes }) => notes,
  billing: ({ billing }) => billing && describeBilling(billing),
  invoice: ({ invoice }, t) =>
    invoice && [invoice.fileName, describeInvoiceDetails(t, invoice)].filter(Boolean).join('\n'),
};

function AmendmentValue({ labelKey, value, style }) {
  const { t } = useTranslation();

  return (
    <Column accessible style={style}>
      <Text variant="smallStrong" tone="neutral">
        {t(`amendments.log.${labelKey}`)}
      </Text>
      <Text selectable>{value || t('amendments.log.empty')}</Text>
    </Column>
  );
}

function AmendmentEntry({ amendment, before, after, isFirstChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, authorName, at, utcOffsetMin, reason } = amendment;
  const formatValue = VALUE_FORMATTERS[field];

  return (
    <Column gap="sm" style={styles.entry}>
      <Column accessible>
        <Text variant="label">
          {t([`amendments.fields.${field}`, 'amendments.fields.unknown'])}
        </Text>
        <Text variant="caption" color="secondaryText">
          {authorName}, {formatDateTime(at, utcOffsetMin)}
        </Text>
      </Column>
      {formatValue && (
        <Column gap="xs">
          <AmendmentValue
            labelKey={isFirstChange ? 'original' : 'previous'}
            value={formatValue(before, t)}
            style={[styles.value, styles.oldValue]}
          />
          <AmendmentValue
            labelKey="replacement"
            value={formatValue(after, t)}
            style={[styles.value, styles.newValue]}
          />
        </Column>
      )}
      <AmendmentValue labelKey="reason" value={reason} />
    </Column>
  );
}

/** Each amendment of the original `session`, oldest first. */
export function AmendmentLog({ session }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('amendments.log.title')} />
      <RowGroup>
        {listAmendmentChanges(session).map((change) => (
          <AmendmentEntry key={change.amendment.id} {...change} />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { paddingVertical: spacing.md },
  value: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  oldValue: { backgroundColor: colors.tones.neutral.fill },
  newValue: { backgroundColor: colors.tones.info.fill },
}));
