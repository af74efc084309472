import { createRemoteSessionSource } from '../remoteSessionSource';

import { ExportView } from './ExportView';

import { useAccount } from '@/context/AccountContext';

/** Exports sessions that others recorded. */
export function RemoteExport({ scope, initialFilter }) {
  const source = createRemoteSessionSource(useAccount(), scope);

  return <ExportView source={source} initialFilter={initialFilter} />;
}
