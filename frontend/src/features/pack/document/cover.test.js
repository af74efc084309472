import { appendAmendment, attestSession, buildFinalisedSession } from '@test/factories';
import { printTestPack } from '@test/printTestPack';

describe('the cover', () => {
  it.each([
    [{}, 'Dates All dates Clients All clients Funding All funding types'],
    [{ fromDate: '2027-01-01', toDate: '2027-01-31' }, 'Dates 1 Jan 2027 to 31 Jan 2027'],
    [{ fromDate: '2027-01-01' }, 'Dates From 1 Jan 2027'],
    [{ toDate: '2027-01-31' }, 'Dates Up to 31 Jan 2027'],
    [{ clientNames: [...'ABCDEF'] }, 'Clients A B C D and 2 more'],
    [{ workerNames: ['Liam Carter'] }, 'Workers Liam Carter'],
    [{ fundingType: 'hcp' }, 'Funding Support at Home (HCP) Includes'],
  ])('describes the filter %j', async (filter, expected) => {
    const { frontText } = await printTestPack([buildFinalisedSession()], { filter });

    expect(frontText).toContain(expected);
  });

  it.each([
    ['verified', 'Verified 1 of 1'],
    ['mismatch', 'Verified 0 of 1'],
    ['update_required', 'Verified 0 of 1'],
  ])('counts a session whose hash status is %s as "%s"', async (hashStatus, expected) => {
    const { frontText } = await printTestPack([buildFinalisedSession()], { hashStatus });

    expect(frontText).toContain(expected);
  });

  it('names the sessions with a mismatch', async () => {
    const sessions = [buildFinalisedSession(), buildFinalisedSession()];

    const { frontText } = await printTestPack(sessions, { hashStatus: 'mismatch' });

    expect(frontText).toContain('Do not rely on it. Sessions 1, 2');
  });

  it('has no average score when every session is void', async () => {
    const session = appendAmendment(buildFinalisedSession(), { field: 'void', newValue: 'true' });

    const { frontText } = await printTestPack([session]);

    expect(frontText).toContain('Sessions 0 Hours 0 min Average Proof Score None');
  });

  it('lists no exceptions for a verified session that the server received', async () => {
    const { frontText } = await printTestPack([attestSession(buildFinalisedSession())]);

    expect(frontText).not.toContain('For your attention');
  });
});
