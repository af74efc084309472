import { appendAmendment, buildFinalisedSession } from '@test/factories';
import { printTestPack } from '@test/printTestPack';

describe('the support log', () => {
  it.each([
    ['2027-01-11T22:50:00.000Z', '2 h 30 min'],
    ['2027-01-11T22:50:20.000Z', '2 h 31 min'],
  ])('sums three sessions that end at %s before it rounds', async (endAt, expected) => {
    const sessions = [1, 2, 3].map(() => buildFinalisedSession({ endAt }));

    const { frontText } = await printTestPack(sessions);

    expect(frontText).toContain(`Total for 3 sessions ${expected}`);
  });

  it('prints a time range without a zero-width character', async () => {
    const { documents } = await printTestPack([buildFinalisedSession()]);

    expect(documents.at(-1)).toContain('9:00\u00a0–\u00a011:00\u00a0am');
  });

  it('names the end date of a session that crosses midnight', async () => {
    const times = { startAt: '2027-04-03T11:00:00.000Z', endAt: '2027-04-03T20:00:00.000Z' };

    const { frontText } = await printTestPack([
      buildFinalisedSession({ ...times, endUtcOffsetMin: 600 }),
    ]);

    expect(frontText).toContain('3 Apr 2027 10:00 pm – 4 Apr, 6:00 am');
  });

  it('totals amended times and leaves out a void session', async () => {
    const sessions = [
      { field: 'endAt', newValue: '2027-01-12T10:15:00.000+11:00' },
      { field: 'void', newValue: 'true' },
    ].map((amendment) => appendAmendment(buildFinalisedSession(), amendment));

    const { frontText } = await printTestPack(sessions);

    expect(frontText).toContain('Total for 1 session 1 h 15 min');
  });

  it.each([
    ['namesakes', { clientId: 'other' }],
    [
      'a client whose funding changed',
      { client: { name: 'Margaret Wilson', fundingType: 'ndis' } },
    ],
  ])('gives %s separate tables', async (_, overrides) => {
    const { frontText } = await printTestPack([{}, overrides].map(buildFinalisedSession));

    expect(frontText.match(/Total for 1 session/g)).toHaveLength(2);
  });
});
