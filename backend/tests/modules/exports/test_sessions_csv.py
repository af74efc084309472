import codecs

import pytest

from tests.support.archives import export_entries, read_csv_rows
from tests.support.claims import BILLING, ENTERED_LATER, NO_SHOW
from tests.support.complete_session import save_complete_session
from tests.support.factories import build_amendment, build_finalised_session


def export_row(account):
    [row] = read_csv_rows(export_entries(account))
    return row


def test_file_starts_with_a_byte_order_mark(account):
    assert export_entries(account)["sessions.csv"].startswith(codecs.BOM_UTF8 + b"Session ID,")


def test_row_holds_local_times_and_plain_numbers(account):
    save_complete_session(account)

    expected_cells = {
        "Hash status": "Verified",
        "Client": "Nguyễn Thị Hoa",
        "Funding reference": "430123456",
        "Start": "2027-01-12 09:00:00",
        "End": "2027-01-12 11:00:00",
        "Minutes": "120",
        "Support worker": "Tom Baker",
        "ABN": "51 824 753 556",
        "Invoice total ($)": "1234.50",
        "Start latitude": "-33.883",
    }
    assert export_row(account).items() >= expected_cells.items()


def test_ndis_account_gets_its_own_term(account):
    account.send("PATCH", "/me", json={"sector": "ndis"})
    account.save_session(build_finalised_session(account))

    assert export_row(account)["Participant"] == "Margaret Wilson"


@pytest.mark.parametrize(
    "text", ['<b>Tom & "Jo"</b>, 😀', "مرحبا", "Line one\r\nLine two\n", "O’Connell; 3 - 4", "2027"]
)
def test_text_is_unchanged(account, text):
    account.save_session(build_finalised_session(account, notes=text))

    assert export_row(account)["Notes"] == text


@pytest.mark.parametrize(
    "text",
    ["=1+1", "+61 400", "- Showered", "@SUM(A1)", " =1", "\tTab", "＝1", "0042", "3-12", "1E5"],
)
def test_text_that_excel_would_evaluate_or_convert_gets_an_apostrophe(account, text):
    account.save_session(build_finalised_session(account, notes=text))

    assert export_row(account)["Notes"] == f"'{text}"


def test_row_holds_amended_values(account):
    session = account.save_session(build_finalised_session(account))
    end_at = "2027-01-12T09:50:00.000+11:00"
    account.save_amendment(build_amendment(session, field="endAt", newValue=end_at))

    row = export_row(account)

    assert (row["End"], row["Minutes"], row["Amendments"]) == ("2027-01-12 09:50:00", "50", "1")


def test_minutes_are_not_rounded_before_they_are_summed(account):
    for _ in range(3):
        account.save_session(build_finalised_session(account, endAt="2027-01-11T22:50:20.000Z"))

    rows = read_csv_rows(export_entries(account))

    assert sum(float(row["Minutes"]) for row in rows) == pytest.approx(151, abs=0.001)


def test_void_session_has_no_minutes(account):
    session = account.save_session(build_finalised_session(account))
    account.save_amendment(build_amendment(session, field="void", newValue="true"))

    row = export_row(account)

    assert (row["Void"], row["Minutes"]) == ("Yes", "")


def test_row_holds_the_claim(account):
    client = {"name": "Kirra Walker", "fundingType": "ndis", "fundingRef": "430123456"}
    end_at = "2027-01-11T23:30:00.000Z"
    account.save_session(
        build_finalised_session(account, client=client, billing=BILLING, endAt=end_at)
    )

    expected_cells = {
        "Outcome": "Delivered",
        "NDIS number": "430123456",
        "Provider": "Priya Sharma",
        "Date": "2027-01-12",
        "Support item": "01_011_0107_1_1",
        "Claim type": "Direct service",
        "Quantity": "1.5",
        "Unit": "Hour",
        "Rate ($)": "70.23",
        "Amount ($)": "105.35",
        "Kilometres": "12.5",
    }
    assert export_row(account).items() >= expected_cells.items()


def test_no_show_has_a_cancellation_claim_but_no_minutes_or_score(account):
    account.save_session(build_finalised_session(account, noShow=NO_SHOW, billing=BILLING))

    expected_cells = {
        "Outcome": "No-show",
        "Cancellation reason": "Health",
        "Claim type": "Cancellation",
        "Amount ($)": "140.46",
        "Minutes": "",
        "Proof Score": "",
    }
    assert export_row(account).items() >= expected_cells.items()


def test_past_visit_is_marked_with_its_reason(account):
    account.save_session(build_finalised_session(account, enteredLater=ENTERED_LATER))

    row = export_row(account)

    assert (row["Entered later"], row["Reason entered later"]) == ("Yes", "Phone battery was flat")
