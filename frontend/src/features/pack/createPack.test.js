import { buildEndedSession, buildFinalisedSession, buildPhoto } from '@test/factories';
import { printTestPack } from '@test/printTestPack';

function buildSessions(count, overrides) {
  return Array.from({ length: count }, () => buildFinalisedSession(overrides));
}

const otherClient = { clientId: 'other', client: { name: 'Ánh Tran', fundingType: 'hcp' } };
const nextDay = { startAt: '2027-01-12T22:00:00.000Z', endAt: '2027-01-13T00:00:00.000Z' };

describe('createPack', () => {
  it('leaves out sessions that are not finalised', async () => {
    const { sessionText } = await printTestPack([buildFinalisedSession(), buildEndedSession()]);

    expect(sessionText).toContain('Session 1 of 1');
  });

  it('refuses a pack without a finalised session', async () => {
    await expect(printTestPack([buildEndedSession()])).rejects.toMatchObject({
      code: 'pack_empty',
    });
  });

  it('orders sessions by client and then by start time', async () => {
    const sessions = [nextDay, {}, otherClient].map(buildFinalisedSession);

    const { sessionText } = await printTestPack(sessions);

    expect(sessionText.match(/Session ID \S+/g)).toEqual(
      sessions.reverse().map(({ id }) => `Session ID ${id}`),
    );
  });

  it('prints on A4 with margins', async () => {
    const onPrint = jest.fn();

    await printTestPack(buildSessions(1), { onPrint });

    const margins = { top: 40, right: 40, bottom: 62, left: 40 };
    expect(onPrint).toHaveBeenCalledWith({ width: 595, height: 842, margins });
  });

  it('starts a print job only after the previous one ends', async () => {
    const events = [];
    async function onPrint() {
      events.push('start');
      await Promise.resolve();
      events.push('end');
    }

    await printTestPack(buildSessions(51), { onPrint });

    expect(events).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
  });

  it('limits the photos in one print job', async () => {
    const photos = Array.from({ length: 20 }, () => buildPhoto());

    const { documents } = await printTestPack(buildSessions(7, { photos }));

    expect(documents.map((document) => document.split('<img').length - 1)).toEqual([100, 40, 0]);
  });

  it('reports progress after each session', async () => {
    const onProgress = jest.fn();

    await printTestPack(buildSessions(2), { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 1, sessionCount: 2 },
      { completedCount: 2, sessionCount: 2 },
    ]);
  });

  it.each([1, 2, 3])(
    'stops without a file when cancelled during print job %i',
    async (jobNumber) => {
      const controller = new AbortController();
      const onPart = jest.fn();
      const onPrint = jest.fn(() => onPrint.mock.calls.length === jobNumber && controller.abort());

      const result = printTestPack(buildSessions(51), {
        onPrint,
        onPart,
        signal: controller.signal,
      });

      await expect(result).rejects.toMatchObject({ code: 'pack_cancelled' });
      expect(onPrint).toHaveBeenCalledTimes(jobNumber);
      expect(onPart).not.toHaveBeenCalled();
    },
  );

  it('splits a pack of more than 500 sessions into numbered parts', async () => {
    const { parts, frontText } = await printTestPack(buildSessions(501));

    expect(parts.map(({ fileName }) => fileName)).toEqual([
      'Evidence pack - 2027-01-12 - Part 1 of 2 - Margaret Wilson.pdf',
      'Evidence pack - 2027-01-12 - Part 2 of 2 - Margaret Wilson.pdf',
    ]);
    expect(frontText).toContain('Sessions 501 to 501 of 501');
  });

  it.each([
    ['one session', [{}], '2027-01-12 - Margaret Wilson'],
    ['one client', [nextDay, {}], '2027-01-12 to 2027-01-13 - Margaret Wilson'],
    ['several clients', [nextDay, otherClient], '2027-01-12 to 2027-01-13'],
  ])('names the file of %s', async (_, overridesList, expected) => {
    const { parts } = await printTestPack(overridesList.map(buildFinalisedSession));

    expect(parts[0].fileName).toBe(`Evidence pack - ${expected}.pdf`);
  });
});
