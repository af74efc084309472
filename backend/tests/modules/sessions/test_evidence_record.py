from tests.support.complete_session import EXAMPLE_SESSION, RECORD_PATHS, list_paths
from visitseal.modules.sessions.schemas import SessionUpload

UNHASHED_PATHS = {"deviceId", "status", "revision", "updatedAt", "contentHash", "signature.svgPath"}


def test_record_covers_every_uploaded_field_except_sync_metadata():
    every_field = SessionUpload.model_validate(EXAMPLE_SESSION).model_dump(by_alias=True)

    assert set(list_paths(every_field)) - set(RECORD_PATHS) == UNHASHED_PATHS
