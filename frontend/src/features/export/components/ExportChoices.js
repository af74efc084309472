import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnavailablePhotoCount } from '../hooks/useExportContents';

import { ContentsCard } from './ContentsCard';
import { ExportFilterSheet } from './ExportFilterSheet';
import { FilterRows } from './FilterRows';
import { FormatField } from './FormatField';
import { IncidentsField } from './IncidentsField';

import { Banner } from '@/components/Banner';
import { SectionHeader } from '@/components/SectionHeader';
import { useAuth } from '@/context/AuthContext';
import { UnsyncedArchiveBanner } from '@/features/pack';

/** The filter, what it selects, and the format. `form` is the result of `useExport`. */
export function ExportChoices({ source, form, contents }) {
  const { t } = useTranslation();
  const { sector } = useAuth().user;
  const { filter, changeFilter, format, setFormat } = form;
  const { clients, workers, otherSectorCount, unsyncedSummaries } = contents;
  const unavailablePhotoCount = useUnavailablePhotoCount(source, filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FilterRows
        filter={filter}
        clients={clients}
        workers={workers}
        onPress={() => setIsSheetOpen(true)}
      />
      <ContentsCard
        contents={contents}
        format={format}
        unavailablePhotoCount={unavailablePhotoCount}
      />
      {otherSectorCount > 0 && (
        <Banner
          tone="warning"
          title={t(`export.otherSector.${sector}.title`, { count: otherSectorCount })}
          message={t(`export.otherSector.${sector}.message`)}
        />
      )}
      {source.scope !== 'shared' && (
        <IncidentsField
          scope={source.scope}
          value={filter.includesIncidents}
          onChange={(includesIncidents) => changeFilter({ ...filter, includesIncidents })}
        />
      )}
      <SectionHeader title={t('export.formats.title')} />
      <FormatField value={format} onChange={setFormat} />
      {format === 'archive' && unsyncedSummaries.length > 0 && (
        <UnsyncedArchiveBanner summaries={unsyncedSummaries} />
      )}
      {isSheetOpen && (
        <ExportFilterSheet
          filter={filter}
          contents={contents}
          onChange={changeFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
