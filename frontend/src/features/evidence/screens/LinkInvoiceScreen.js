import Link from 'lucide-react-native/icons/link';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { InvoiceFields } from '../components/InvoiceFields';
import { LinkableSessionRow } from '../components/LinkableSessionRow';
import { useInvoiceForm } from '../hooks/useInvoiceForm';
import { useLinkableSessions } from '../hooks/useLinkableSessions';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryContent } from '@/components/QueryContent';
import { SaveFooter } from '@/components/SaveFooter';
import { listContentStyle, Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { FormSkeleton, Placeholder } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useToast } from '@/components/ToastProvider';
import { useScrollToFocusedField } from '@/components/useScrollToFocusedField';
import { useAccount } from '@/context/AccountContext';

function LinkInvoiceSkeleton() {
  return (
    <FormSkeleton fieldCount={2}>
      <Card>
        <Placeholder width="35%" height={18} />
        <Placeholder height={54} corner="control" />
        <Placeholder width="80%" />
      </Card>
    </FormSkeleton>
  );
}

/** Links one invoice to finalised sessions of one client. See `openLinkInvoice` for the parameters. */
export function LinkInvoiceScreen({ route }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const showToast = useToast();
  const listRef = useScrollToFocusedField();
  const { query, summaries, showOlderSessions } = useLinkableSessions(route.params);

  const form = useInvoiceForm({
    extraValues: { sessionIds: route.params.sessionIds },
    saveInvoice: async (invoice, { sessionIds }) => {
      await recorder.linkInvoice(sessionIds, { invoice, reason: t('evidence.link.reason') });
      showToast(t('evidence.link.done', { count: sessionIds.length }));
    },
  });
  const selectedIds = useWatch({ control: form.control, name: 'sessionIds' });
  const isAllSelected = summaries.every(({ id }) => selectedIds.includes(id));

  // A link cannot be removed, so the form waits until it can show the sessions.
  if (!query.data) {
    return (
      <Screen title={t('evidence.link.title')}>
        <QueryContent query={query} skeleton={<LinkInvoiceSkeleton />} />
      </Screen>
    );
  }

  function selectSessions(sessionIds) {
    form.setValue('sessionIds', sessionIds, { shouldDirty: true });
  }

  function renderSession({ item: summary }) {
    const otherIds = selectedIds.filter((id) => id !== summary.id);
    return (
      <LinkableSessionRow
        summary={summary}
        isSelected={selectedIds.includes(summary.id)}
        onChange={(isSelected) => selectSessions(isSelected ? [...otherIds, summary.id] : otherIds)}
      />
    );
  }

  const listHeader = (
    <Column gap="md">
      <InvoiceFields form={form} />
      <Banner message={t('evidence.link.notice')} />
      {summaries.length > 0 && (
        <SectionHeader
          title={t('evidence.link.sessionsTitle', { clientName: summaries[0].clientName })}
          action={{
            label: t(isAllSelected ? 'evidence.link.selectNone' : 'evidence.link.selectAll'),
            onPress: () => selectSessions(isAllSelected ? [] : summaries.map(({ id }) => id)),
          }}
        />
      )}
    </Column>
  );
  const listFooter = showOlderSessions && (
    <Button label={t('evidence.link.showOlder')} variant="text" onPress={showOlderSessions} />
  );
  const footer = (
    <SaveFooter
      form={form}
      isLongForm
      label={t('evidence.link.save', { count: selectedIds.length })}
      icon={Link}
      isDisabled={selectedIds.length === 0 || form.pick.isPending}
    />
  );

  return (
    <Screen title={t('evidence.link.title')} footer={footer} isScrollable={false}>
      <FlatList
        ref={listRef}
        data={summaries}
        renderItem={renderSession}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        keyboardShouldPersistTaps="handled"
        // Android would otherwise detach a focused field of the header while the list scrolls.
        removeClippedSubviews={false}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
