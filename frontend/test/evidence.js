import { fireEventAsync, screen } from '@testing-library/react-native';

import { USER_ID } from './factories';
import { openSignedInAccount } from './fakes/createSignedInServices';
import { pressButton } from './renderApp';

export const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7 invoice'));

/** Reads a session from storage, as the app would after a restart. */
export async function readSession(services, { id }) {
  return (await openSignedInAccount(services)).sessionStore.getSession(id);
}

export function countStoredFiles(services) {
  return services.fileStore.getAccountFiles(USER_ID).size;
}

/** Presses Choose file, and answers the picker with a file of `bytes`. */
export function pickInvoice(services, bytes = PDF_BYTES, fileName = 'INVOICE.PDF') {
  const uri = services.fileStore.createTemporaryFile(bytes);
  services.documentPicker.pickInvoice.mockResolvedValueOnce({ uri, fileName });
  return pressButton('Choose file');
}

export async function pressShutter() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

/** Opens the time field named `label`, and confirms a time in the device's zone. */
export async function pickTime(label, hour, minute) {
  await pressButton(new RegExp(`^${label},`));
  const time = new Date(2000, 0, 15, hour, minute);
  await fireEventAsync(screen.getByTestId('date-time-dialog'), 'confirm', time);
}
