import { useTranslation } from 'react-i18next';

import { useExport } from '../hooks/useExport';

import { ExportChoices } from './ExportChoices';
import { PackActions } from './PackActions';
import { RecentExports } from './RecentExports';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { ArchiveActions, useRecentExports } from '@/features/pack';

function ExportFooter({
  form: { format, filter, pack, isPackLocked, exportPack, archive },
  isEmpty,
}) {
  return format === 'pdf' ? (
    <PackActions
      pack={pack}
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
  const jobs = recentExports.jobs.filter(({ scope }) => scope === source.scope);

  function refresh() {
    return Promise.all([syncEngine.syncNow(), contentsQuery.refetch(), recentExports.refresh()]);
  }

  return (
    <Screen
      title={t('export.title')}
      footer={
        contentsQuery.data && <ExportFooter form={form} isEmpty={contentsQuery.data.isEmpty} />
      }
      onRefresh={refresh}
    >
      {notice}
      <QueryContent query={contentsQuery}>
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
