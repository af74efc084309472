import { useTranslation } from 'react-i18next';

import { useExport } from '../hooks/useExport';

import { ExportChoices } from './ExportChoices';
import { PackActions } from './PackActions';
import { RecentExports } from './RecentExports';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { ArchiveActions, useRecentExports } from '@/features/pack';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';

/** A job goes with its share: its row would tell when a client's sessions were, and how many. */
function listVisibleJobs(jobs, scope, clients) {
  const isListed = (clientId) => clients.some(({ id }) => id === clientId);
  return jobs.filter(
    (job) => job.scope === scope && (scope !== 'shared' || (job.clientIds ?? []).every(isListed)),
  );
}

function ExportFooter({
  form: { format, filter, pack, isPackLocked, exportPack, archive },
  packFeature,
  isEmpty,
}) {
  return format === 'pdf' ? (
    <PackActions
      pack={pack}
      feature={packFeature}
      isLocked={isPackLocked}
      isDisabled={isEmpty}
      onExport={() => exportPack(filter)}
    />
  ) : (
    <ArchiveActions archive={archive} isEmpty={isEmpty} />
  );
}

/** The whole Export screen for the sessions of `source`, a SessionSource. `notice` goes on top. */
export function ExportView({ source, initialFilter, notice }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const form = useExport(source, initialFilter);
  const recentExports = useRecentExports();
  const { contentsQuery } = form;
  const jobs = listVisibleJobs(recentExports.jobs, source.scope, contentsQuery.data?.clients ?? []);

  function refresh() {
    return Promise.all([syncEngine.syncNow(), contentsQuery.refetch(), recentExports.refresh()]);
  }

  return (
    <Screen
      title={t('export.title')}
      footer={
        contentsQuery.data && (
          <ExportFooter
            form={form}
            packFeature={source.packFeature}
            isEmpty={contentsQuery.data.isEmpty}
          />
        )
      }
      onRefresh={refresh}
    >
      {notice}
      {source.scope !== 'own' && <StaleDataBanner query={contentsQuery} />}
      <QueryContent query={contentsQuery} skeleton={<RowsSkeleton rowCounts={[3, 1, 2]} />}>
        {(contents) => (
          <>
            <ExportChoices source={source} form={form} contents={contents} />
            {jobs.length > 0 && (
              <RecentExports
                jobs={jobs}
                clients={contents.clients}
                workers={contents.workers}
                onRepeat={form.repeatJob}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
