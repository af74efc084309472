from datetime import datetime

from tests.support.vectors import parametrize_vectors
from visitseal.hashing import serialise_canonically
from visitseal.instants import get_local_date
from visitseal.modules.amendments.rules import apply_amendments
from visitseal.modules.sessions.claim_line import get_claim_line
from visitseal.modules.sessions.evidence_record import build_evidence_record, compute_content_hash
from visitseal.modules.sessions.proof_score import calculate_proof_score
from visitseal.modules.sessions.schemas import SessionUpload


@parametrize_vectors("proof-score")
def test_proof_score_matches_vector(case):
    assert calculate_proof_score(case["session"]) == case["proofScore"]


@parametrize_vectors("evidence-record")
def test_evidence_record_matches_vector(case):
    assert serialise_canonically(build_evidence_record(case["session"])) == case["canonicalText"]


@parametrize_vectors("evidence-record")
def test_request_parsing_preserves_content_hash(case):
    upload = {**case["session"], "contentHash": case["contentHash"]}

    session = SessionUpload.model_validate(upload).dump_json_object()

    assert compute_content_hash(session) == case["contentHash"]


@parametrize_vectors("local-time")
def test_local_date_matches_vector(case):
    local_date = get_local_date(datetime.fromisoformat(case["instant"]), case["utcOffsetMin"])

    assert local_date.isoformat() == case["localDate"]


@parametrize_vectors("claim-line")
def test_claim_line_matches_vector(case):
    amended = apply_amendments(case["session"], case["amendments"])

    assert get_claim_line(amended) == case["claimLine"]
