"""The matrix decides who may request and download an archive. These tests look inside it."""

import pytest

from tests.access.scenario import CLIENT_NOTES, OTHER_CLIENT_NAME, SESSION_NOTES, Scenario
from tests.support.account import get_error
from tests.support.archives import build_archive, download_archive, export_entries
from tests.support.incidents import INCIDENT_DESCRIPTION
from tests.support.teams import revoke_share


def find_secrets(account, scope: str) -> set[str]:
    content = b"".join(export_entries(account, scope=scope, includesIncidents=True).values())
    secrets = (SESSION_NOTES, CLIENT_NOTES, OTHER_CLIENT_NAME, INCIDENT_DESCRIPTION)
    return {secret for secret in secrets if secret.encode() in content}


@pytest.mark.parametrize(
    ("is_private", "caller", "scope", "expected"),
    [
        (False, "admin", "provider", {SESSION_NOTES, INCIDENT_DESCRIPTION}),
        (False, "other_admin", "provider", set()),
        (False, "colleague", "shared", set()),
        (False, "removed_worker", "own", set()),
        (False, "active_viewer", "shared", {SESSION_NOTES}),
        (False, "active_viewer", "own", set()),
        (False, "pending_viewer", "shared", set()),
        (False, "revoked_viewer", "shared", set()),
        (True, "admin", "provider", set()),
        (True, "active_viewer", "shared", {SESSION_NOTES}),
    ],
)
def test_archive_holds_only_what_its_caller_reads(
    api, create_account, is_private, caller, scope, expected
):
    scenario = Scenario(api, create_account, is_private=is_private)

    assert find_secrets(scenario.accounts[caller], scope) == expected


def test_revoked_viewer_cannot_download_an_archive_built_earlier(api, create_account):
    scenario = Scenario(api, create_account, is_private=True)
    viewer = scenario.accounts["active_viewer"]
    export_id = build_archive(viewer, scope="shared")

    share = {"id": scenario.ids["share_id"], "clientId": scenario.ids["client_id"]}
    revoke_share(scenario.recorder, share)

    assert get_error(download_archive(viewer, export_id)) == (404, "not_found")
