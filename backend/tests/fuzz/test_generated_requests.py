"""Requests that schemathesis generates from openapi.json. An unhandled exception fails the test."""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, reject, seed, settings
from hypothesis import strategies as st

from tests.fuzz.target import OPENAPI, Target, list_routes

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(OPENAPI, config=CONFIG)
MOSTLY_TRUE = st.sampled_from([True, True, True, False])


def send_case(target, case):
    try:
        request = requests.Request(**case.as_transport_kwargs("http://testserver")).prepare()
    except (AttributeError, TypeError):
        # An invalid form value, such as a number in place of a file, has no encoding.
        reject()
    return target.send(request.url, request.body, dict(request.headers))


@pytest.mark.parametrize("route", list_routes("parameters", "requestBody"))
def test_generated_request_gets_no_500(api, create_account, route):
    target = Target(api, create_account, route)
    operation = SCHEMA[target.path][target.method]

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)), st.data())
    def send_requests(case, data):
        if data.draw(MOSTLY_TRUE):
            case.path_parameters = {key: target.scenario.ids[key] for key in case.path_parameters}
        assert send_case(target, case).status_code != 500

        # A wholly generated body seldom passes the rules between its fields.
        if target.valid_body and isinstance(case.body, dict) and case.body:
            changes = data.draw(st.lists(st.sampled_from(list(case.body.items())), max_size=3))
            assert target.send_json({**target.valid_body, **dict(changes)}).status_code != 500

    send_requests()
    if target.valid_body:
        target.read_stored_records()
