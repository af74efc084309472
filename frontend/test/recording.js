import { buildClient } from './factories';
import { createSignedInAccount } from './fakes/createSignedInServices';

/** A signed-in account that holds the default client and `sessions`. */
export function openRecordingAccount(...sessions) {
  return createSignedInAccount({ clients: [buildClient()], sessions });
}
