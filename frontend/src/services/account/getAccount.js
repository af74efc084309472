import { memoiseByKey } from '../memoiseByKey';

import { openAccount } from './openAccount';

// An upload can outlast a sign-out, so signing in again must reuse the stores that it writes to.
export const getAccount = memoiseByKey((identity, services) => openAccount(services, identity));
