from tests.support.claims import ENTERED_LATER, NO_SHOW
from tests.support.complete_session import EXAMPLE_SESSION
from tests.support.json_values import list_paths
from visitseal.modules.sessions.claim_schemas import EnteredLater, NoShow
from visitseal.modules.sessions.evidence_record import build_evidence_record
from visitseal.modules.sessions.schemas import SessionUpload

UNHASHED_PATHS = {"deviceId", "status", "revision", "updatedAt", "contentHash", "signature.svgPath"}


def test_record_covers_every_uploaded_field_except_sync_metadata():
    # No valid session has all of these at once.
    every_field = {
        **SessionUpload.model_validate(EXAMPLE_SESSION).model_dump(by_alias=True),
        "noShow": NoShow.model_validate(NO_SHOW).model_dump(by_alias=True),
        "enteredLater": EnteredLater.model_validate(ENTERED_LATER).model_dump(by_alias=True),
    }

    record = build_evidence_record(every_field)

    assert set(list_paths(every_field)) - set(list_paths(record)) == UNHASHED_PATHS
