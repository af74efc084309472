import pytest

from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_fix,
    finalise_session,
    format_time_from_now,
)


def upload_and_get_flags(account, session, device_time=None):
    return account.save_session(session, device_time)["attestation"]["flags"]


@pytest.mark.parametrize(
    ("overrides", "expected_flags"),
    [
        ({}, []),
        ({"clockMovedBack": True, "endAt": "2027-01-11T22:00:00.000Z"}, ["clock_moved_back"]),
        ({"endAt": "2027-01-12T22:00:00.000Z"}, ["duration_capped"]),
        ({"endAt": "2027-01-12T21:59:59.999Z"}, []),
        ({**build_fix("start"), "startMocked": True}, ["mock_location"]),
        ({**build_fix("end"), "endMocked": True}, ["mock_location"]),
    ],
)
def test_record_determines_its_flags(account, overrides, expected_flags):
    session = build_finalised_session(account, **overrides)

    assert upload_and_get_flags(account, session) == expected_flags


@pytest.mark.parametrize(
    ("skew_seconds", "expected_flags"),
    [(290, []), (-290, []), (310, ["clock_skew"]), (-310, ["clock_skew"])],
)
def test_device_clock_more_than_five_minutes_off_is_flagged(account, skew_seconds, expected_flags):
    session = build_finalised_session(account)

    flags = upload_and_get_flags(account, session, format_time_from_now(seconds=skew_seconds))

    assert flags == expected_flags


def test_clock_skew_of_an_earlier_upload_is_remembered(account):
    session = account.save_session(build_active_session(account), format_time_from_now(hours=-2))

    flags = upload_and_get_flags(account, finalise_session(session), format_time_from_now())

    assert flags == ["clock_skew"]


@pytest.mark.parametrize(
    ("start_at", "end_at", "expected_flags"),
    [
        ("2027-01-11T23:59:00.000Z", "2027-01-12T01:00:00.000Z", ["overlap"]),
        ("2027-01-11T21:00:00.000Z", "2027-01-12T01:00:00.000Z", ["overlap"]),
        ("2027-01-12T00:00:00.000Z", "2027-01-12T01:00:00.000Z", []),
        ("2027-01-11T21:00:00.000Z", "2027-01-11T22:00:00.000Z", []),
    ],
)
def test_overlap_with_a_finalised_session_is_flagged(account, start_at, end_at, expected_flags):
    account.save_session(build_finalised_session(account))
    session = build_finalised_session(account, startAt=start_at, endAt=end_at)

    assert upload_and_get_flags(account, session) == expected_flags


def test_another_workers_session_is_no_overlap(account, other_account):
    other_account.save_session(build_finalised_session(other_account))

    assert upload_and_get_flags(account, build_finalised_session(account)) == []
