"""Sends input to one route, signed in and with real ids, so that it reaches the service."""

import json
from contextlib import suppress
from pathlib import Path

from tests.access.matrix import RULES
from tests.access.scenario import Scenario
from tests.support.archives import export_entries
from tests.support.complete_session import build_complete_session
from tests.support.factories import build_amendment, build_pdf, create_id, rehash_session
from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.incidents.integrity import compute_incident_hash
from visitseal.modules.incidents.schemas import IncidentUpload
from visitseal.modules.sessions.proof_score import calculate_proof_score
from visitseal.modules.sessions.schemas import SessionUpload

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
RULE_BY_ROUTE = {rule.route: rule for rule in reversed(RULES)}
SESSION_ROUTE = "PUT /sessions/{session_id}"


def list_routes(*input_kinds: str) -> list[str]:
    """List the routes whose OpenAPI operation has any of the keys `input_kinds`."""
    return [
        f"{method.upper()} {path}"
        for path, operations in OPENAPI["paths"].items()
        for method, operation in operations.items()
        if any(kind in operation for kind in input_kinds)
    ]


def _hash_session(_scenario, body):
    session = SessionUpload.model_validate(body).dump_json_object()
    return {**body, **rehash_session({**session, "proofScore": calculate_proof_score(session)})}


def _hash_amendment(scenario, body):
    amendment = Amendment.model_validate(body).dump_json_object()
    del amendment["hash"]
    return build_amendment(scenario.session, **amendment)


def _hash_incident(_scenario, body):
    incident = IncidentUpload.model_validate(body).dump_json_object()
    return {**incident, "contentHash": compute_incident_hash(incident)}


# For each route that creates a record: its id's path parameter, and how to compute its hashes
RECORD_ROUTES = {
    SESSION_ROUTE: ("session_id", _hash_session),
    "PUT /sessions/{session_id}/amendments/{amendment_id}": ("amendment_id", _hash_amendment),
    "PUT /incidents/{incident_id}": ("incident_id", _hash_incident),
    "PUT /exports/{export_id}": ("export_id", lambda _scenario, body: body),
}


class Target:
    def __init__(self, api, create_account, route: str) -> None:
        rule = RULE_BY_ROUTE[route]
        self.route = route
        self.method, self.path = route.split()
        self.scenario = Scenario(api, create_account, is_private=False)
        self.caller = "recorder" if "recorder" in rule.allowed else min(rule.allowed)
        self.valid_body = rule.build_options(self.scenario).get("json", {})
        if route == SESSION_ROUTE:
            recorder = self.scenario.recorder
            pdf = recorder.save_file(build_pdf())
            self.valid_body = build_complete_session(recorder, self.scenario.image, pdf)

    def send(self, url: str, content, headers):
        return self.scenario.send(self.caller, self.method, url, content=content, headers=headers)

    def send_json(self, body):
        """A new record gets a new id and, if it is valid, the hashes of its content."""
        ids = self.scenario.ids
        if self.route in RECORD_ROUTES:
            id_name, add_hashes = RECORD_ROUTES[self.route]
            ids = {**ids, id_name: create_id()}
            body = {**body, "id": ids[id_name]}
            with suppress(ValueError):
                body = add_hashes(self.scenario, body)
        headers = {"Content-Type": "application/json"}
        return self.send(self.path.format(**ids), json.dumps(body), headers)

    def read_stored_records(self) -> None:
        """Raise if anything that the route has accepted breaks a reader."""
        recorder = self.scenario.recorder
        for path in ("/me", "/clients", "/incidents", "/exports"):
            recorder.get(path).raise_for_status()
        for session in recorder.pull_changes()["items"]:
            assert recorder.get_problems(session) == []
            recorder.get(f"/verify/{session['id']}/{session['contentHash']}")
        recorder.post("/sessions/totals").raise_for_status()
        export_entries(self.scenario.team.admin, scope="provider", includesIncidents=True)
