import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePackExport } from './usePackExport';
import { useSessionPdf } from './useSessionPdf';

import { AccountProvider } from '@/context/AccountContext';
import { AuthProvider, useAuth } from '@/context/AuthContext';
import { ServicesContext } from '@/context/ServicesContext';
import { buildFinalisedSession, buildPhoto, computeSha256 } from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { createSignedInServices } from '@test/fakes/createSignedInServices';

const photoBytes = createJpegBytes();
const session = buildFinalisedSession({
  photos: [buildPhoto({ storageKey: computeSha256(photoBytes) })],
});
const request = { loadSessions: async () => [session], filter: {} };

function SignedInOnly({ children }) {
  return useAuth().status === 'signedIn' && <AccountProvider>{children}</AccountProvider>;
}

async function renderOffline(useHook) {
  const services = await createSignedInServices({ files: [photoBytes], isOnline: false });
  const view = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <AuthProvider>
          <SignedInOnly>{children}</SignedInOnly>
        </AuthProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return { ...view, ...services };
}

/** Starts an export and holds it in its first print job until `finishExport` is called. */
async function startHeldExport({ result, printer }) {
  let releasePrintJob;
  let exportPromise;
  printer.printToPdf.mockReturnValueOnce(new Promise((resolve) => (releasePrintJob = resolve)));
  act(() => {
    exportPromise = result.current.exportPack(request);
  });
  await waitFor(() => expect(printer.printToPdf).toHaveBeenCalled());
  return async function finishExport() {
    releasePrintJob(new Uint8Array());
    await act(() => exportPromise);
  };
}

describe('useSessionPdf', () => {
  it('shares a named PDF while offline', async () => {
    const { result, sharing } = await renderOffline(useSessionPdf);

    await act(() => result.current.exportPdf(session));

    expect(sharing.shareBytes).toHaveBeenCalledWith({
      fileName: 'Evidence pack - 2027-01-12 - Margaret Wilson.pdf',
      mimeType: 'application/pdf',
      bytes: expect.any(Uint8Array),
    });
  });

  it("inlines the session's photos", async () => {
    const { result, printer } = await renderOffline(useSessionPdf);

    await act(() => result.current.exportPdf(session));

    expect(printer.printToPdf.mock.calls[0][0]).toContain('<img src="data:image/jpeg;base64,');
  });

  it('prints a mismatch for notes that were changed after finalising', async () => {
    const { result, printer } = await renderOffline(useSessionPdf);

    await act(() => result.current.exportPdf({ ...session, notes: 'Changed' }));

    expect(printer.printToPdf.mock.calls[0][0]).toContain('Mismatch: this record has changed');
  });

  it.each([
    ['client', undefined],
    ['client', null],
    ['worker', undefined],
    ['photos', undefined],
    ['photos', [null]],
    ['status', 'ended'],
  ])('prints a mismatch for a record whose %s is %j', async (field, value) => {
    const { result, printer, sharing } = await renderOffline(useSessionPdf);

    await act(() => result.current.exportPdf({ ...session, [field]: value }));

    expect(printer.printToPdf.mock.calls[0][0]).toContain('Mismatch: this record has changed');
    expect(sharing.shareBytes).toHaveBeenCalledTimes(1);
  });

  it('reports a failed print', async () => {
    const { result, printer } = await renderOffline(useSessionPdf);
    printer.printToPdf.mockRejectedValue(new Error('The print failed.'));

    await act(() => result.current.exportPdf(session));

    await waitFor(() => expect(result.current.error).toMatchObject({ code: 'print_failed' }));
  });
});

describe('usePackExport', () => {
  it('reports progress while it prints', async () => {
    const view = await renderOffline(usePackExport);

    await startHeldExport(view);

    const progress = { completedCount: 1, sessionCount: 1 };
    await waitFor(() => expect(view.result.current).toMatchObject({ isExporting: true, progress }));
  });

  it('shares nothing and reports no error after a cancel', async () => {
    const view = await renderOffline(usePackExport);
    const finishExport = await startHeldExport(view);

    act(() => view.result.current.cancel());
    await finishExport();

    await waitFor(() =>
      expect(view.result.current).toMatchObject({ isExporting: false, error: null }),
    );
    expect(view.sharing.shareBytes).not.toHaveBeenCalled();
  });

  it('shares nothing after its screen unmounts', async () => {
    const view = await renderOffline(usePackExport);
    const finishExport = await startHeldExport(view);

    view.unmount();
    await finishExport();

    expect(view.printer.printToPdf).toHaveBeenCalledTimes(1);
    expect(view.sharing.shareBytes).not.toHaveBeenCalled();
  });
});
