import applicationVectors from '../../../vectors/amendment-application.json';
import amendmentVectors from '../../../vectors/amendment-hash.json';
import attestationVectors from '../../../vectors/attestation.json';
import claimLineVectors from '../../../vectors/claim-line.json';
import durationVectors from '../../../vectors/duration.json';
import recordVectors from '../../../vectors/evidence-record.json';
import localTimeVectors from '../../../vectors/local-time.json';
import scoreVectors from '../../../vectors/proof-score.json';

import { applyAmendments, serialiseAmendment } from './amendments';
import { serialiseAttestation } from './attestation';
import { getClaimLine } from './claimLine';
import { serialiseEvidenceRecord } from './evidenceRecord';
import { calculateProofScore, getScoreBand } from './proofScore';
import {
  formatOffsetTime,
  getDurationMs,
  getLocalDate,
  parseOffsetTime,
  splitDuration,
} from './time';

import { computeSha256, createAttestationSigner } from '@test/factories';

it.each(scoreVectors)('scores and bands: $name', ({ session, proofScore, band }) => {
  expect(calculateProofScore(session)).toBe(proofScore);
  expect(getScoreBand(proofScore)).toBe(band);
});

it.each(recordVectors)('serialises the evidence record: $name', (vector) => {
  const canonicalText = serialiseEvidenceRecord(vector.session);

  expect(canonicalText).toBe(vector.canonicalText);
  expect(computeSha256(canonicalText)).toBe(vector.contentHash);
});

it.each(amendmentVectors)('serialises an amendment: $name', (vector) => {
  const canonicalText = serialiseAmendment(vector.amendment, vector.contentHash);

  expect(canonicalText).toBe(vector.canonicalText);
  expect(computeSha256(canonicalText)).toBe(vector.hash);
});

it.each(applicationVectors)('applies amendments: $name', ({ session, amendments, expected }) => {
  const amended = applyAmendments({ ...session, amendments });

  expect({
    ...amended,
    localDate: getLocalDate(amended.startAt, amended.startUtcOffsetMin),
    durationMs: getDurationMs(amended.startAt, amended.endAt),
  }).toEqual({ ...expected, amendments });
});

it.each(attestationVectors)('serialises and signs an attestation: $name', (vector) => {
  const signer = createAttestationSigner(
    Buffer.from(vector.privateKeySeed, 'base64').toString('hex'),
  );

  expect(serialiseAttestation(vector.attestation)).toBe(vector.canonicalText);
  expect(signer.signAttestation({}, vector.attestation)).toEqual(vector.attestation);
});

it.each(localTimeVectors)('converts local time: $name', (vector) => {
  const { instant, utcOffsetMin } = vector;

  expect(getLocalDate(instant, utcOffsetMin)).toBe(vector.localDate);
  expect(formatOffsetTime(instant, utcOffsetMin)).toBe(vector.offsetTime);
  expect(parseOffsetTime(vector.offsetTime)).toEqual({ instant, utcOffsetMin });
});

it.each(durationVectors)('totals durations: $name', ({ intervals, durationMs, hours, minutes }) => {
  const totalMs = intervals.reduce((sum, item) => sum + getDurationMs(item.startAt, item.endAt), 0);

  expect(totalMs).toBe(durationMs);
  expect(splitDuration(totalMs)).toEqual({ hours, minutes });
});

it.each(claimLineVectors)('builds the claim line: $name', ({ session, amendments, claimLine }) => {
  expect(getClaimLine(applyAmendments({ ...session, amendments })) ?? null).toEqual(claimLine);
});
