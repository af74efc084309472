"""Values and bodies that a generator seldom produces. An unhandled exception fails the test."""

import json
import time
from copy import deepcopy

import pytest

from tests.access.matrix import fill_path_parameters
from tests.fuzz.target import OPENAPI, Target, list_routes
from tests.support.json_values import get_value, list_paths
from visitseal.body_limit import MAX_BODY_BYTES

JSON_ROUTES = [route for route in list_routes("requestBody") if "/files/" not in route]
JSON_HEADERS = {"Content-Type": "application/json"}
MAX_REFUSAL_SECONDS = 2

EXTREME_TEXTS = ["", "a\x00", "\ud800", "0001-01-01", "9999-12-31"]
EXTREME_INSTANTS = ["1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59.999-23:59"]
EXTREME_NUMBERS = [-1, 2**63, float("nan")]
NESTED_OBJECT = json.loads('{"a":' * 500 + "0" + "}" * 500)
EXTREME_VALUES = [*EXTREME_TEXTS, *EXTREME_INSTANTS, *EXTREME_NUMBERS, NESTED_OBJECT]

EXTREME_BODIES = {
    "oversized": b" " * (MAX_BODY_BYTES + 1),
    "nested lists": b"[" * 400_000 + b"]" * 400_000,
    "nested objects": b'{"a":' * 100_000 + b"0" + b"}" * 100_000,
    "long number": b"9" * MAX_BODY_BYTES,
    "long list": b"[" + b"0," * 400_000 + b"0]",
}


def list_field_paths(target) -> list[str]:
    """List the schema's top-level fields, and the nested ones of the valid body."""
    operation = OPENAPI["paths"][target.path][target.method.lower()]
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    schema = get_value(OPENAPI, reference.removeprefix("#/").replace("/", "."))
    return sorted({*schema["properties"], *list_paths(target.valid_body)})


def replace_value(body, path: str, value):
    parent_path, _, key = f"body.{path}".rpartition(".")
    changed = deepcopy(body)
    parent = get_value({"body": changed}, parent_path)
    parent[int(key) if key.isdigit() else key] = value
    return changed


@pytest.mark.parametrize("route", JSON_ROUTES)
def test_extreme_value_in_any_field_gets_no_500(api, create_account, route):
    target = Target(api, create_account, route)

    for path in list_field_paths(target):
        for value in EXTREME_VALUES:
            response = target.send_json(replace_value(target.valid_body, path, value))
            assert response.status_code != 500, path

    target.read_stored_records()


@pytest.mark.parametrize("route", JSON_ROUTES)
def test_oversized_or_deeply_nested_body_is_refused_quickly(account, route):
    method, path = fill_path_parameters(route).split()

    for name, body in EXTREME_BODIES.items():
        # CPU time, which a busy machine does not inflate
        started_at = time.process_time()
        response = account.send(method, path, JSON_HEADERS, content=body)
        assert response.status_code in (400, 413, 422), name
        assert time.process_time() - started_at < MAX_REFUSAL_SECONDS, name
