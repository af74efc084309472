"""Who may call each route. A new route needs a `Rule` here, or `test_matrix.py` fails."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from tests.access.scenario import ACCOUNT_NAMES, Scenario
from tests.support.archives import build_archive
from tests.support.factories import build_amendment, build_client, create_email, create_id

SIGNED_IN = set(ACCOUNT_NAMES)
EVERYONE = SIGNED_IN | {"anonymous"}
RECORDER = {"recorder"}
ADMIN = {"admin"}
ADMINS = {"admin", "other_admin"}
MEMBERS = {"recorder", "colleague", "admin"}
READERS = {"recorder", "admin", "active_viewer"}
PRIVATE_READERS = {"recorder", "active_viewer"}
INCIDENT_READERS = {"recorder", "admin"}
INVITEE = {"unrelated_user"}


@dataclass(frozen=True)
class Rule:
    """Path parameters come from `Scenario.ids`. Callers outside `allowed` must be refused."""

    route: str
    allowed: set[str]
    # Set it to run the route for a private client too.
    allowed_if_private: set[str] | None = None
    # Request options, such as `json` or `params`. It runs once, and may prepare the scenario.
    build_options: Callable[[Scenario], dict[str, Any]] = lambda _scenario: {}
    # Error codes that concern the request's content, and so show that the caller was authorised
    admitted_codes: tuple[str, ...] = ()


def fill_path_parameters(route: str) -> str:
    """Replace each path parameter of `route` with an unknown id."""
    return re.sub(r"{\w+}", create_id(), route)


def use_body(**body):
    return lambda _scenario: {"json": body}


def use_search(scope: str, **fields):
    return lambda scenario: {
        "json": {"scope": scope, "clientIds": [scenario.ids["client_id"]], **fields}
    }


def use_amendment(scenario):
    return {"json": build_amendment(scenario.session, id=scenario.ids["amendment_id"])}


def use_existing_export(scenario):
    """The recorder builds an archive first."""
    build_archive(scenario.recorder, export_id=scenario.ids["export_id"])
    return {"json": {"kind": "archive"}}


SESSION = "/sessions/{session_id}"
INCIDENT = "/incidents/{incident_id}"
CLIENT = "/clients/{client_id}"
EXPORT = "/exports/{export_id}"
VIEWER = {"active_viewer"}
WEEK = {"fromDate": "2027-01-11", "toDate": "2027-01-17"}

# fmt: off
RULES = [
    Rule("GET /health/live", EVERYONE),
    Rule("GET /health/ready", EVERYONE),
    Rule("GET /attestation-keys", EVERYONE),
    Rule("GET /verify/{session_id}/{content_hash}", EVERYONE, EVERYONE),
    Rule("POST /auth/request-code", EVERYONE, None, lambda _: {"json": {"email": create_email()}},
         ("rate_limited",)),
    Rule("POST /auth/verify", EVERYONE, None, use_body(email=create_email(), code="000000"),
         ("invalid_code",)),
    Rule("POST /auth/renew", SIGNED_IN),
    Rule("POST /auth/sign-out", SIGNED_IN),
    Rule("POST /auth/sign-out-others", SIGNED_IN),
    Rule("POST /me/deletion", SIGNED_IN),
    Rule("DELETE /me/deletion", SIGNED_IN),
    Rule("GET /account-deletions/{user_id}", EVERYONE),
    Rule("GET /me", SIGNED_IN),
    Rule("PATCH /me", SIGNED_IN, None, use_body(name="Priya Sharma")),

    Rule("GET /clients", SIGNED_IN, SIGNED_IN),
    Rule(f"PUT {CLIENT}", MEMBERS, RECORDER, use_body(**build_client())),
    Rule(f"DELETE {CLIENT}", ADMIN, RECORDER,
         lambda _: {"params": {"updatedAt": build_client()["updatedAt"]}}),

    Rule("GET /sessions", SIGNED_IN, SIGNED_IN),
    Rule(f"GET {SESSION}", READERS, PRIVATE_READERS),
    Rule(f"PUT {SESSION}", RECORDER, RECORDER, lambda scenario: {"json": scenario.session}),
    Rule(f"PUT {SESSION}/amendments/{{amendment_id}}", RECORDER, RECORDER, use_amendment),
    Rule("POST /sessions/search", SIGNED_IN, SIGNED_IN, use_search("own")),
    Rule("POST /sessions/search", SIGNED_IN, SIGNED_IN, use_body(scope="shared")),
    Rule("POST /sessions/search", VIEWER, VIEWER, use_search("shared")),
    Rule("POST /sessions/search", ADMINS, ADMINS, use_search("provider")),
    Rule("POST /sessions/totals", VIEWER, VIEWER, use_search("shared")),
    Rule("POST /sessions/totals", ADMINS, None, use_search("provider")),

    Rule("GET /incidents", SIGNED_IN, SIGNED_IN),
    Rule(f"GET {INCIDENT}", INCIDENT_READERS, RECORDER),
    Rule(f"PUT {INCIDENT}", RECORDER, RECORDER, lambda scenario: {"json": scenario.incident}),
    Rule("POST /incidents/search", SIGNED_IN, SIGNED_IN, use_search("own")),
    Rule("POST /incidents/search", VIEWER, VIEWER, use_search("shared")),
    Rule("POST /incidents/search", ADMINS, ADMINS, use_search("provider")),

    Rule("PUT /files/{storage_key}", SIGNED_IN, None,
         lambda scenario: {"files": {"file": ("photo", scenario.image)}}),
    Rule(f"GET {SESSION}/files/{{storage_key}}", READERS, PRIVATE_READERS),
    Rule(f"GET {SESSION}/files/{{storage_key}}/thumbnail", READERS, PRIVATE_READERS),

    Rule("GET /exports", SIGNED_IN, None, use_existing_export),
    Rule(f"PUT {EXPORT}", RECORDER, None, use_existing_export),
    Rule(f"POST {EXPORT}/cancel", RECORDER, None, use_existing_export),
    Rule(f"GET {EXPORT}/archive", RECORDER, None, use_existing_export),
    Rule(f"PUT {EXPORT}", VIEWER, VIEWER, use_search("shared", kind="archive")),

    Rule(f"GET {CLIENT}/shares", ADMIN, RECORDER),
    Rule(f"POST {CLIENT}/shares", ADMIN, RECORDER,
         use_body(viewerEmail=create_email(), role="family")),
    Rule(f"DELETE {CLIENT}/shares/{{share_id}}", ADMIN, RECORDER),
    Rule("GET /shared-clients", SIGNED_IN, SIGNED_IN),

    Rule("POST /provider", SIGNED_IN, None, use_body(name="Wattle Care"),
         ("plan_required", "already_in_provider")),
    Rule("GET /provider", ADMINS),
    Rule("PUT /provider", ADMINS, None, use_body(name="Wattle Care")),
    Rule("GET /provider/dashboard", ADMINS, None, lambda _: {"params": WEEK}),
    Rule("POST /provider/invitations", ADMINS, None, use_body(email=create_email())),
    Rule("DELETE /provider/invitations/{invitation_id}", ADMIN),
    Rule("DELETE /provider/workers/{worker_id}", ADMIN),
    Rule("POST /provider/leave", SIGNED_IN - ADMINS),
    Rule("POST /invitations/{invitation_id}/accept", INVITEE),
    Rule("POST /invitations/{invitation_id}/decline", INVITEE),

    Rule("POST /billing/receipts", SIGNED_IN, None, use_body(store="other", token="token"),
         ("invalid_receipt",)),
    Rule("POST /billing/apple-notifications", EVERYONE, None, use_body(signedPayload="payload"),
         ("store_unavailable",)),
]
# fmt: on

# Covered by `test_session_change_reaches_only_its_other_readers`
WEBSOCKET_ROUTES = {"WEBSOCKET /notifications"}
