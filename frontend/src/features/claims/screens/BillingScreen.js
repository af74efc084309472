import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { BillingFields } from '../components/BillingFields';
import { useBillingForm } from '../hooks/useBillingForm';
import { useBillingHistory } from '../hooks/useBillingHistory';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { QueryContent } from '@/components/QueryContent';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { FormSkeleton, Placeholder } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { applyAmendments } from '@/domain/amendments';
import { combineQueries } from '@/features/sessions/combineQueries';
import { ReasonField } from '@/features/sessions/components/ReasonField';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useFinishCorrection } from '@/features/sessions/hooks/useFinishCorrection';
import { describeService, formatSessionDate } from '@/features/sessions/sessionText';

function BillingForm({ session, history }) {
  const { t } = useTranslation();
  const form = useBillingForm(session, history);
  const saveLabel = t(form.isAmendment ? 'amendments.form.save' : 'claims.form.save');

  return (
    <Screen
      title={t('claims.form.title')}
      footer={<SaveFooter form={form} isLongForm label={saveLabel} />}
    >
      {session.noShow && <Banner message={t('claims.form.cancellationNotice')} />}
      <Column>
        <Text variant="subheading">{session.client.name}</Text>
        <Text variant="caption" color="secondaryText">
          {[formatSessionDate(session), describeService(t, session)].join('\n')}
        </Text>
      </Column>
      <Card>
        <BillingFields form={form} session={session} history={history} />
      </Card>
      {form.isAmendment && (
        <Card title={t('amendments.form.reasonTitle')}>
          <FormField
            control={form.control}
            name="reason"
            component={ReasonField}
            suggestionsKey="claims.form.reasons"
          />
        </Card>
      )}
      {!form.isAmendment && session.billing && (
        <Button
          label={t('claims.form.remove')}
          icon={Trash}
          variant="dangerText"
          onPress={form.removeBilling}
        />
      )}
    </Screen>
  );
}

function BillingSkeleton() {
  return (
    <FormSkeleton fieldCount={4}>
      <Placeholder width="55%" height={18} />
      <Placeholder width="35%" />
      <Placeholder width="70%" />
    </FormSkeleton>
  );
}

function BillingLoader({ session }) {
  const { t } = useTranslation();
  const finish = useFinishCorrection(session);
  const historyQuery = useBillingHistory(session.clientId);
  const query = combineQueries([historyQuery, finish.query], (history) => history);

  if (query.data) {
    return <BillingForm session={applyAmendments(finish.correctedSession)} history={query.data} />;
  }
  return (
    <Screen title={t('claims.form.title')}>
      <QueryContent query={query} skeleton={<BillingSkeleton />} />
    </Screen>
  );
}

export function BillingScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status={['ended', 'finalised']}
      title={t('claims.form.title')}
    >
      {(session) => <BillingLoader session={session} />}
    </SessionLoader>
  );
}
