import { BILLING, buildFinalisedNoShow, buildFinalisedPastVisit, SELF_CARE } from '@test/claims';
import { appendAmendment, buildFinalisedSession, buildSignature } from '@test/factories';
import { printTestPack } from '@test/printTestPack';

function buildClaim(overrides) {
  const billing = { ...BILLING, distanceM: 12_500 };
  return buildFinalisedSession({
    ...SELF_CARE,
    billing,
    endAt: '2027-01-11T23:30:00.000Z',
    ...overrides,
  });
}

it.each([
  'Participant Kirra Walker Funding: NDIS · NDIS number: 430123456',
  'Provider Sharma Care ABN 51 824 753 556',
  'Tue 12 Jan 2027 9:00 – 10:30 am Self-care 01_011_0107_1_1 Direct service',
  'Ann Walker (representative)',
  '1 h 30 min 1.5 h $70.23 $105.35 12.5',
])('logs "%s" for a plan manager', async (expectedText) => {
  const session = buildClaim({
    worker: { name: 'Priya Sharma', businessName: 'Sharma Care', abn: '51824753556' },
    signature: buildSignature({ signerName: 'Ann Walker', signerRole: 'representative' }),
  });

  const { frontText } = await printTestPack([session], { sector: 'ndis' });

  expect(frontText).toContain(expectedText);
});

it('totals the rounded lines, without a void one', async () => {
  const voided = appendAmendment(buildClaim(), { field: 'void', newValue: 'true' });

  const { frontText } = await printTestPack([buildClaim(), buildClaim(), voided]);

  expect(frontText).toContain('Total for 2 sessions 3 h $210.70 25');
});

it('counts the claim of a no-show, but neither its hours nor its score', async () => {
  const noShow = buildFinalisedNoShow({ ...SELF_CARE, billing: BILLING });

  const { frontText } = await printTestPack([buildClaim(), noShow]);

  expect(frontText).toContain('Hours 1 h 30 min Amount claimed $245.81 Average Proof Score 55');
});

it('prints a no-show as not delivered, with no score', async () => {
  const { sessionText } = await printTestPack([buildFinalisedNoShow(), buildFinalisedNoShow()]);

  expect(sessionText).toContain('No-show: no support was delivered');
  expect(sessionText).not.toContain('Proof Score');
});

it('marks a past visit in the log and on its page', async () => {
  const { frontText, sessionText } = await printTestPack([buildFinalisedPastVisit(), buildClaim()]);

  expect(frontText).toContain('Entered later');
  expect(sessionText).toMatch(/Entered later .* Reason: Phone battery was flat/);
});
