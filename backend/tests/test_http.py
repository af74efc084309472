import pytest

from tests.support.account import get_error
from visitseal.body_limit import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


@pytest.mark.parametrize(
    "build_body", [lambda: OVERSIZED_BODY, lambda: iter([OVERSIZED_BODY])], ids=["sized", "chunked"]
)
def test_oversized_body_is_refused(api, build_body):
    response = api.post("/auth/verify", content=build_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b"[]", b"[" * 100_000],
    ids=["truncated", "binary", "list", "nested"],
)
def test_malformed_body_is_refused(api, body):
    response = api.post("/auth/verify", content=body, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "invalid_request")]


def test_unknown_path_has_the_error_format(api):
    assert api.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_responses_are_not_cached(account):
    assert account.get("/clients").headers["Cache-Control"] == "no-store"
