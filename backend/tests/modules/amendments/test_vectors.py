from tests.support.vectors import parametrize_vectors
from visitseal.modules.amendments.rules import apply_amendments, compute_amendment_hash
from visitseal.modules.amendments.schemas import Amendment


@parametrize_vectors("amendment-hash")
def test_parsed_amendment_hash_matches_vector(case):
    amendment = Amendment.model_validate({**case["amendment"], "hash": case["hash"]})

    assert compute_amendment_hash(amendment.dump_json_object(), case["contentHash"]) == case["hash"]


@parametrize_vectors("amendment-application")
def test_amended_values_match_vector(case):
    derived_fields = ("localDate", "durationMs")
    expected = {key: value for key, value in case["expected"].items() if key not in derived_fields}

    assert apply_amendments(case["session"], case["amendments"]) == expected
