import html
import re

import pytest

from tests.support.claims import ENTERED_LATER, NO_SHOW
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    create_id,
    hash_bytes,
    rehash_session,
)
from tests.support.ports import find_free_port

OTHER_HASH = hash_bytes(b"other")
UNKNOWN_PATH = f"/verify/{create_id()}/{OTHER_HASH}"


def get_page(api, session):
    return api.get(f"/verify/{session['id']}/{session['contentHash']}")


def get_heading(response) -> str:
    return re.search(r"<h1>(.*)</h1>", response.text).group(1)


def get_text(response) -> str:
    body = response.text.partition("<body>")[2]
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", body)).split())


@pytest.mark.parametrize(
    "expected_text",
    [
        "Verified This record is unchanged since our server received it.",
        "Personal care Tue 12 Jan 2027, 2 h",
        "Support worker Priya Sharma",
        "Participant M. W.",
        "Start Tue 12 Jan 2027, 9:00 am UTC+11:00",
        "Proof Score 0 of 100 Weak",
        "vouches only for what it shows",
    ],
)
def test_verified_page_shows_the_summary(api, account, expected_text):
    session = account.save_session(build_finalised_session(account))

    assert expected_text in get_text(get_page(api, session))


def test_page_holds_nothing_private(api, session):
    private_values = [
        "Nguyễn",
        "Margaret",
        "430123456",
        "showering",
        "Asleep",
        "33.883",
        "INV-1042",
    ]
    amendment = session["amendments"][0]

    page = get_text(get_page(api, session))

    private_values += [amendment["reason"], amendment["newValue"]]
    assert [value for value in private_values if value in page] == []


@pytest.mark.parametrize(
    "fields",
    [
        {"worker": {"name": "Helen Wilson"}, "visitingWorkerName": "Tom Baker"},
        {"worker": {"name": "Margaret Wilson"}},
    ],
)
def test_recipient_who_recorded_the_session_is_not_named(api, account, fields):
    session = account.save_session(build_finalised_session(account, **fields))

    assert "Wilson" not in get_text(get_page(api, session))


def test_user_text_stays_text(api, account):
    name = '<b>Tom</b> & "Jo" 😀 مرحبا'
    session = account.save_session(build_finalised_session(account, worker={"name": name}))

    assert name in get_text(get_page(api, session))


def test_void_leads_the_page(api, account, session):
    account.save_amendment(build_amendment(session, field="void", newValue="true"))

    assert get_heading(get_page(api, session)) == "Void"


def test_amendment_shows_the_recorded_value_and_not_the_claimed_one(api, account, session):
    values = {"oldValue": "Nursing", "newValue": "Transport"}
    account.save_amendment(build_amendment(session, field="serviceType", **values))

    assert "From Personal care To Transport" in get_text(get_page(api, session))


def test_flags_are_shown(api, account):
    session = account.save_session(build_finalised_session(account, clockMovedBack=True))

    assert "Flagged The phone's clock moved backwards" in get_text(get_page(api, session))


def test_wrong_hash_is_a_mismatch_that_reveals_nothing(api, session):
    response = get_page(api, {**session, "contentHash": OTHER_HASH})

    assert get_heading(response) == "Mismatch"
    assert not re.search(f"Tom Baker|{session['contentHash']}", response.text)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE sessions SET notes = 'Edited' WHERE id = %s",
        "UPDATE sessions SET status = 'ended' WHERE id = %s",
        "UPDATE sessions SET details = '{}' WHERE id = %s",
        "DELETE FROM amendments WHERE session_id = %s",
    ],
)
def test_tampered_row_is_a_mismatch(api, sql, session, statement):
    sql.execute(statement, [session["id"]])

    assert get_heading(get_page(api, session)) == "Mismatch"


def test_rehashed_row_is_a_mismatch_under_its_new_hash(api, account, sql):
    session = account.save_session(build_finalised_session(account))
    forged = rehash_session({**session, "notes": "Edited"})
    sql.execute(
        "UPDATE sessions SET notes = %(notes)s, content_hash = %(contentHash)s WHERE id = %(id)s",
        forged,
    )

    assert get_heading(get_page(api, forged)) == "Mismatch"


def test_altered_photo_is_a_mismatch(api, account, storage, session):
    storage.get_path(account.id, session["photos"][0]["storageKey"]).write_bytes(b"altered")

    assert get_heading(get_page(api, session)) == "Mismatch"


def test_open_session_is_not_found(api, account):
    session = account.save_session(build_active_session(account))

    assert get_heading(get_page(api, {**session, "contentHash": OTHER_HASH})) == "No record found"


@pytest.mark.parametrize(
    "link",
    [f"{create_id()}/{OTHER_HASH}", f"{create_id()}/abc", f"%00/{OTHER_HASH}"],
    ids=["unknown id", "truncated hash", "malformed id"],
)
def test_unknown_link_is_not_found(api, link):
    response = api.get(f"/verify/{link}")

    assert (response.status_code, get_heading(response)) == (404, "No record found")


def test_link_typed_in_upper_case_verifies(api, session):
    link = {field: session[field].upper() for field in ("id", "contentHash")}

    assert get_heading(get_page(api, link)) == "Verified"


def test_page_is_not_cached_indexed_or_allowed_to_load_resources(api, session):
    headers = get_page(api, session).headers

    assert headers["Cache-Control"] == "no-store"
    assert "noindex" in headers["X-Robots-Tag"]
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")


def test_checks_are_rate_limited_even_when_nothing_is_found(start_api):
    api = start_api(verifications_per_ip_per_hour=2)

    responses = [api.get(UNKNOWN_PATH) for _ in range(3)]

    assert [response.status_code for response in responses] == [404, 404, 429]


def test_rate_limited_page_says_when_to_retry(start_api):
    api = start_api(verifications_per_ip_per_hour=1)
    api.get(UNKNOWN_PATH)

    response = api.get(UNKNOWN_PATH)

    assert "Reload this page in 60 minutes" in get_text(response)
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_database_outage_is_not_a_verdict(start_api, session):
    api = start_api(database_url=f"postgresql://127.0.0.1:{find_free_port()}/unreachable")

    response = get_page(api, session)

    assert (response.status_code, get_heading(response)) == (503, "Try again shortly")


def test_no_show_leads_the_page(api, account):
    session = account.save_session(build_finalised_session(account, noShow=NO_SHOW))

    assert get_heading(get_page(api, session)) == "No-show"


def test_page_of_a_no_show_has_no_score_or_reason(api, account):
    session = account.save_session(build_finalised_session(account, noShow=NO_SHOW))

    assert not re.search("Proof Score|health", get_text(get_page(api, session)), re.IGNORECASE)


def test_page_marks_a_past_visit_without_its_reason(api, account):
    session = account.save_session(build_finalised_session(account, enteredLater=ENTERED_LATER))

    page = get_text(get_page(api, session))

    assert "Entered later" in page
    assert ENTERED_LATER["reason"] not in page
