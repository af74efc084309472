import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSelectedNames } from '../filterText';
import { loadFinalisedSessions } from '../sessionSource';

import { useExportContents } from './useExportContents';

import { isUnfinished, useExportArchive, usePackExport } from '@/features/pack';
import { usePlanLock } from '@/features/plans';
import { hasIncidents, pickExportFilter } from '@/services/exports/exportsApi';

/** The Export screen's choices and actions, for the sessions of `source`. */
export function useExport(source, initialFilter) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({
    ...initialFilter,
    scope: source.scope,
    includesIncidents: false,
  });
  const [format, setFormat] = useState('pdf');
  const contentsQuery = useExportContents(source, filter, format);
  const pack = usePackExport();
  const packLock = usePlanLock(source.packFeature, { isExempt: source.scope === 'shared' });
  const archive = useExportArchive(filter);

  function changeFilter(nextFilter) {
    setFilter(nextFilter);
    pack.cancel();
    archive.openJob(null);
  }

  function createPack(packFilter) {
    const { clients, workers } = contentsQuery.data;
    return pack.exportPack({
      loadSessions: (signal) => loadFinalisedSessions(source, packFilter, signal),
      filter: {
        ...packFilter,
        clientNames: listSelectedNames(t, clients, packFilter.clientIds),
        workerNames: listSelectedNames(t, workers, packFilter.workerIds),
      },
    });
  }

  function exportPack(packFilter) {
    return packLock.runIfUnlocked(() => createPack(packFilter));
  }

  /** Shows the choices of an earlier `job`, and runs it again unless its archive is still usable. */
  function repeatJob(job) {
    // The screen has no control for `sessionIds`, so it must not stay in the filter.
    const { sessionIds, ...jobFilter } = pickExportFilter({
      ...job,
      includesIncidents: hasIncidents(job),
    });
    changeFilter(jobFilter);
    setFormat(job.kind);
    if (job.kind === 'pdf') exportPack({ ...jobFilter, sessionIds });
    else if (job.status === 'ready') archive.downloadArchive(job);
    else if (isUnfinished(job)) archive.openJob(job);
    else archive.requestArchive(jobFilter);
  }

  return {
    filter,
    changeFilter,
    format,
    setFormat,
    contentsQuery,
    pack,
    isPackLocked: packLock.isLocked,
    exportPack,
    archive,
    repeatJob,
  };
}
