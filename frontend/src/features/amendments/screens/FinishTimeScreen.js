import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { TimeFields } from '../components/TimeFields';
import { fromTimeValues, toTimeValues } from '../timeFields';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { QueryContent } from '@/components/QueryContent';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { FormSkeleton, Placeholder } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useSaveForm } from '@/components/useSaveForm';
import { ReasonField, reasonSchema } from '@/features/sessions/components/ReasonField';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useFinishCorrection } from '@/features/sessions/hooks/useFinishCorrection';
import { formatTimeRange } from '@/locales/format';

function buildFinishSchema(session) {
  const getFinishMs = ({ parent }) => Date.parse(fromTimeValues(parent, session, 'end'));
  return object({
    endTime: string()
      .test(
        'afterStart',
        'errors.end_before_start',
        (_, context) => getFinishMs(context) >= Date.parse(session.startAt),
      )
      .test(
        'beforeEnd',
        'amendments.finish.notEarlier',
        (_, context) => getFinishMs(context) < Date.parse(session.endAt),
      ),
    reason: reasonSchema,
  });
}

function FinishTimeForm({ session, finish }) {
  const { t } = useTranslation();
  const correction = finish.query.data;
  const form = useSaveForm({
    schema: buildFinishSchema(session),
    defaultValues: {
      ...toTimeValues(finish.correctedSession, 'end'),
      reason: correction?.reason ?? '',
    },
    saveValues: (values) =>
      finish.saveCorrection({
        finishedAt: fromTimeValues(values, session, 'end'),
        reason: values.reason,
      }),
  });

  return (
    <Screen
      title={t('amendments.finish.title')}
      footer={<SaveFooter form={form} label={t('amendments.finish.save')} />}
    >
      <Banner
        title={t('amendments.finish.recorded', { times: formatTimeRange(session) })}
        message={t('amendments.finish.notice')}
      />
      <Card title={t('amendments.finish.question')}>
        <Column gap="md">
          <TimeFields form={form} edge="end" />
          <FormField
            control={form.control}
            name="reason"
            component={ReasonField}
            suggestionsKey="amendments.finish.reasons"
          />
        </Column>
      </Card>
      {correction && (
        <Button
          label={t('amendments.finish.remove')}
          variant="text"
          onPress={() => form.runAndClose(finish.removeCorrection)}
        />
      )}
    </Screen>
  );
}

function FinishTimeSkeleton() {
  return (
    <FormSkeleton fieldCount={3}>
      <Placeholder height={96} corner="control" />
    </FormSkeleton>
  );
}

function FinishTimeLoader({ session }) {
  const { t } = useTranslation();
  const finish = useFinishCorrection(session);

  if (finish.query.data !== undefined) return <FinishTimeForm session={session} finish={finish} />;
  return (
    <Screen title={t('amendments.finish.title')}>
      <QueryContent query={finish.query} skeleton={<FinishTimeSkeleton />} />
    </Screen>
  );
}

export function FinishTimeScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="ended"
      title={t('amendments.finish.title')}
    >
      {(session) => <FinishTimeLoader session={session} />}
    </SessionLoader>
  );
}
