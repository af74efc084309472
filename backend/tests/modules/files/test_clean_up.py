import os
from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_invoice,
    build_invoice_amendment,
    build_pdf,
    edit_session,
    hash_bytes,
)
from visitseal.modules.files import references
from visitseal.modules.files.tasks import delete_unreferenced_files
from visitseal.settings import Settings


@pytest.fixture
def pdf(account):
    return account.save_file(build_pdf())


@pytest.fixture
def path(storage, account, pdf):
    return storage.get_path(UUID(account.id), hash_bytes(pdf))


@pytest.fixture
def advance_days(sql, account):
    return lambda days: sql.execute(
        "UPDATE files SET last_used_at = last_used_at - %s WHERE owner_id = %s",
        [timedelta(days=days), account.id],
    )


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_unreferenced_file_is_kept_for_thirty_days(path, advance_days, age_days, is_kept):
    advance_days(age_days)

    delete_unreferenced_files()

    assert path.exists() == is_kept


def test_file_of_a_session_is_kept(account, pdf, path, advance_days):
    account.save_session(build_active_session(account, invoice=build_invoice(pdf)))
    advance_days(400)

    delete_unreferenced_files()

    assert path.exists()


def test_file_of_an_amendment_is_kept(account, pdf, path, advance_days):
    session = account.save_session(build_finalised_session(account))
    account.save_amendment(build_invoice_amendment(session, build_invoice(pdf)))
    advance_days(400)

    delete_unreferenced_files()

    assert path.exists()


@pytest.mark.parametrize("removal", [{"invoice": None}, {"status": "discarded"}])
@pytest.mark.parametrize(("days_since_removal", "is_kept"), [(29, True), (31, False)])
def test_retention_starts_when_the_last_reference_is_removed(
    account, pdf, path, advance_days, removal, days_since_removal, is_kept
):
    session = account.save_session(build_active_session(account, invoice=build_invoice(pdf)))
    advance_days(400)
    account.save_session(edit_session(session, **removal))
    advance_days(days_since_removal)

    delete_unreferenced_files()

    assert path.exists() == is_kept


def test_file_that_an_uncommitted_upload_uses_is_kept(api, storage, account, path, advance_days):
    session_id = UUID(account.save_session(build_active_session(account))["id"])
    advance_days(31)

    with api.app.state.database.begin() as db:
        references.add_references(db, storage, session_id, UUID(account.id), {path.name})
        delete_unreferenced_files()

    assert path.exists()


def test_only_abandoned_staging_files_are_deleted(api):
    staging_directory = Settings().storage_directory / "staging"
    for name in ("abandoned", "recent"):
        (staging_directory / name).touch()
    os.utime(staging_directory / "abandoned", (0, 0))

    delete_unreferenced_files()

    assert [path.name for path in staging_directory.iterdir()] == ["recent"]
