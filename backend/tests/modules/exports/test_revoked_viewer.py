import pytest

from tests.support.account import get_error, read_json
from tests.support.archives import build_archive, list_exports, put_export, queue_archive
from tests.support.deletion import request_deletion
from tests.support.factories import build_finalised_session
from tests.support.teams import add_client, revoke_share, share_client
from visitseal.modules.exports.tasks import delete_obsolete_archives


@pytest.fixture
def share(owner, account):
    """`account` views a client of `owner` that has one session."""
    owner.save_session(build_finalised_session(owner))
    return share_client(owner, account)


@pytest.fixture
def task_names(api, monkeypatch):
    names = []
    monkeypatch.setattr(api.app.state.celery_app, "send_task", lambda name, *_: names.append(name))
    return names


def test_revoking_deletes_every_job_that_covers_the_client(owner, account, share):
    build_archive(account, scope="shared")
    queue_archive(account, scope="shared", clientIds=[owner.client_id])
    read_json(put_export(account, kind="pdf", scope="shared", clientIds=[owner.client_id]))

    revoke_share(owner, share)

    assert list_exports(account) == []


def test_revoking_keeps_the_viewers_other_jobs(owner, account, share):
    other_client_id = add_client(owner)
    share_client(owner, account, other_client_id)
    kept_ids = {
        build_archive(account),
        build_archive(account, scope="shared", clientIds=[other_client_id]),
    }

    revoke_share(owner, share)

    assert {job["id"] for job in list_exports(account)} == kept_ids


def test_revoking_keeps_the_jobs_of_other_viewers(owner, viewer, share):
    share_client(owner, viewer)
    export_id = build_archive(viewer, scope="shared")

    revoke_share(owner, share)

    assert [job["id"] for job in list_exports(viewer)] == [export_id]


@pytest.mark.parametrize(
    "end_share",
    [revoke_share, lambda owner, _share: request_deletion(owner)],
    ids=["revocation", "owner's deletion request"],
)
def test_ending_a_share_queues_a_task_that_deletes_the_archive(
    owner, account, share, task_names, list_archive_files, end_share
):
    build_archive(account, scope="shared")

    end_share(owner, share)
    delete_obsolete_archives()

    assert delete_obsolete_archives.name in task_names
    assert list_archive_files() == []


def test_pack_reported_after_the_revocation_is_refused(owner, account, share):
    revoke_share(owner, share)

    response = put_export(account, kind="pdf", scope="shared", clientIds=[owner.client_id])

    assert get_error(response) == (403, "forbidden")
