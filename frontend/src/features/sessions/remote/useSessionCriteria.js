import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listFilterGroups } from '../filters/filterGroups';

import { useDebouncedValue } from './useDebouncedValue';

import { sanitiseText, truncateText } from '@/domain/text';

const SEARCH_DELAY_MS = 300;
const MAX_QUERY_LENGTH = 200;

/** The user's search text and filters, and the `search` that they make with `fixedFilter`. */
export function useSessionCriteria({ scope, fixedFilter, initialFilters = {}, clients = [] }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  function clearCriteria() {
    setSearchText('');
    setFilters({});
  }

  return {
    search: {
      ...filters,
      ...fixedFilter,
      scope,
      query: truncateText(sanitiseText(query), MAX_QUERY_LENGTH),
    },
    groups: listFilterGroups(t, clients).filter(({ name }) => !fixedFilter?.[name]),
    hasCriteria: query !== '' || Object.values(filters).some((value) => value?.length > 0),
    searchText,
    setSearchText,
    filters,
    setFilters,
    clearCriteria,
  };
}
