import { createAmendmentActions } from './createAmendmentActions';
import { createEvidenceActions } from './createEvidenceActions';
import { createEvidenceFiles } from './createEvidenceFiles';
import { createInvoiceImporter } from './createInvoiceImporter';
import { createLifecycleActions } from './createLifecycleActions';
import { createLocationCapture } from './createLocationCapture';
import { createSessionEditor } from './createSessionEditor';

/**
 * Everything that writes to an account's sessions. No action uses the network, and each rejects
 * with an Error that has a snake_case `code`. `subscribe` reports changes of `getLocationAttempt`.
 */
export function createRecorder(dependencies) {
  const { services, sessionStore, clientStore, incidentStore, files, deviceId, getUser } =
    dependencies;
  const { editSession, updateOwnSession } = createSessionEditor({ sessionStore, deviceId });
  const locationCapture = createLocationCapture({ location: services.location, editSession });
  const evidenceFiles = createEvidenceFiles({ files, sessionStore });

  return {
    ...locationCapture,
    ...createLifecycleActions({
      services,
      sessionStore,
      clientStore,
      incidentStore,
      deviceId,
      getUser,
      editSession,
      updateOwnSession,
      captureLocation: locationCapture.captureLocation,
      evidenceFiles,
    }),
    ...createEvidenceActions({ services, editSession, evidenceFiles }),
    ...createInvoiceImporter({ services, evidenceFiles }),
    ...createAmendmentActions({ services, sessionStore, getUser, evidenceFiles }),
  };
}
