from contextlib import ExitStack

import pytest

from tests.access.matrix import (
    EVERYONE,
    INCIDENT_READERS,
    MEMBERS,
    PRIVATE_READERS,
    READERS,
    RECORDER,
    RULES,
    WEBSOCKET_ROUTES,
    fill_path_parameters,
)
from tests.access.scenario import CLIENT_NOTES, OTHER_CLIENT_NAME, SESSION_NOTES, Scenario
from tests.support.account import get_error
from tests.support.factories import build_amendment
from tests.support.incidents import INCIDENT_DESCRIPTION, save_incident
from tests.support.notifications import collect_topics, connect_websocket
from visitseal.app import ROUTERS

CASES = [
    pytest.param(rule, is_private, allowed, id=f"{rule.route}{' private' if is_private else ''}")
    for rule in RULES
    for is_private, allowed in ((False, rule.allowed), (True, rule.allowed_if_private))
    if allowed is not None
]
PROTECTED_ROUTES = sorted({rule.route for rule in RULES if "anonymous" not in rule.allowed})


def list_secrets(is_private: bool) -> dict[str, set[str]]:
    """Map text that no response may carry to the callers who are the exception."""
    return {
        SESSION_NOTES: PRIVATE_READERS if is_private else READERS,
        CLIENT_NOTES: RECORDER if is_private else MEMBERS,
        OTHER_CLIENT_NAME: RECORDER,
        INCIDENT_DESCRIPTION: RECORDER if is_private else INCIDENT_READERS,
    }


def classify_response(rule, response) -> str:
    if response.is_success:
        return "allowed"
    is_json = response.headers["content-type"] == "application/json"
    if is_json and response.json()["code"] in rule.admitted_codes:
        return "allowed"
    return "refused" if response.status_code in (401, 403, 404) else response.text


def test_matrix_covers_every_route():
    routes = {
        f"{method} {route.path}"
        for router in ROUTERS
        for route in router.routes
        for method in getattr(route, "methods", ["WEBSOCKET"])
    }

    assert routes == {rule.route for rule in RULES} | WEBSOCKET_ROUTES


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_requires_a_token(api, route):
    method, path = fill_path_parameters(route).split()

    assert get_error(api.request(method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("rule", "is_private", "allowed"), CASES)
def test_route_admits_only_its_callers_and_leaks_nothing(
    api, create_account, rule, is_private, allowed
):
    scenario = Scenario(api, create_account, is_private=is_private)
    method, path = rule.route.format(**scenario.ids).split()
    options = rule.build_options(scenario)

    # Refused callers go first, before an allowed one can change what they ask for.
    callers = [*sorted(EVERYONE - allowed), *sorted(allowed)]
    responses = {caller: scenario.send(caller, method, path, **options) for caller in callers}

    assert {caller: classify_response(rule, responses[caller]) for caller in callers} == {
        caller: "allowed" if caller in allowed else "refused" for caller in callers
    }
    assert not [
        (caller, secret)
        for secret, permitted in list_secrets(is_private).items()
        for caller in EVERYONE - permitted
        if secret.encode() in responses[caller].content
    ]


def list_notified_callers(scenario, make_change) -> set[str]:
    with ExitStack() as stack:
        websockets = {
            name: stack.enter_context(connect_websocket(account))
            for name, account in scenario.accounts.items()
        }
        make_change()
        return {
            name
            for name, account in scenario.accounts.items()
            if "sessions" in collect_topics(account, websockets[name])
        }


@pytest.mark.parametrize(("is_private", "readers"), [(False, READERS), (True, PRIVATE_READERS)])
def test_session_change_reaches_only_its_other_readers(api, create_account, is_private, readers):
    scenario = Scenario(api, create_account, is_private=is_private)

    notified = list_notified_callers(
        scenario, lambda: scenario.recorder.save_amendment(build_amendment(scenario.session))
    )

    assert notified == readers - RECORDER


@pytest.mark.parametrize(("is_private", "expected"), [(False, {"admin"}), (True, set())])
def test_incident_notifies_only_the_admin(api, create_account, is_private, expected):
    scenario = Scenario(api, create_account, is_private=is_private)

    notified = list_notified_callers(
        scenario, lambda: save_incident(scenario.recorder, scenario.session)
    )

    assert notified == expected


@pytest.mark.parametrize("path", ["/sessions/{session_id}", "/verify/{session_id}/{content_hash}"])
def test_incident_changes_nothing_that_a_viewer_reads(api, create_account, path):
    scenario = Scenario(api, create_account, is_private=False)
    viewer, url = scenario.accounts["active_viewer"], path.format(**scenario.ids)
    initial_text = viewer.get(url).text

    save_incident(scenario.recorder, scenario.session)

    assert viewer.get(url).text == initial_text
    assert "incident" not in initial_text.lower()
