from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import JSONResponse

from visitseal.dependencies import DeviceTime, TransactionDep
from visitseal.modules.attestations.dependencies import KeyringDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.files.dependencies import StorageDep
from visitseal.modules.sessions import changes, search, service, upload
from visitseal.modules.sessions.schemas import (
    Session,
    SessionChangePage,
    SessionDetail,
    SessionUpload,
)
from visitseal.modules.sessions.search_schemas import (
    SessionPage,
    SessionPageRequest,
    SessionSearch,
    SessionTotals,
)
from visitseal.responses import JsonTextResponse

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.get("", response_model=SessionChangePage)
def list_session_changes(
    user: CurrentUser,
    db: TransactionDep,
    since: Annotated[str, Query(pattern=changes.CURSOR_PATTERN)] = "",
    limit: Annotated[int, Query(ge=1, le=1000)] = 500,
) -> JsonTextResponse:
    """The caller's own sessions that changed after the cursor `since`, tombstones included.

    `nextCursor` is always set. A cursor of another `epoch` restarts from the beginning.
    """
    return JsonTextResponse(changes.list_changes(db, user, since, limit))


@router.post("/search", response_model=SessionPage)
def search_sessions(
    request: SessionPageRequest, user: CurrentUser, db: TransactionDep
) -> JsonTextResponse:
    """The readable sessions that match, newest first. A POST keeps `query` out of access logs.

    403 when `scope` is `provider` and the caller is no admin, or when it is `shared` and
    `clientIds` names a client without an active share.
    """
    return JsonTextResponse(search.search_sessions(db, user, request))


@router.post("/totals", response_model_exclude_none=True)
def calculate_session_totals(
    request: SessionSearch, user: CurrentUser, db: TransactionDep
) -> SessionTotals:
    """The totals of everything that the same search matches."""
    return search.calculate_totals(db, user, request)


@router.get("/{session_id}", response_model=SessionDetail)
def get_session(
    session_id: UUID,
    user: CurrentUser,
    db: TransactionDep,
    keyring: KeyringDep,
    storage: StorageDep,
) -> JSONResponse:
    """The session as stored, even if tampered with, and the result of the server's own checks."""
    return JSONResponse(service.get_session_detail(db, keyring, storage, user, session_id))


@router.put("/{session_id}", response_model=Session)
def save_session(
    session_id: UUID,
    body: SessionUpload,
    user: CurrentUser,
    db: TransactionDep,
    keyring: KeyringDep,
    storage: StorageDep,
    device_time: DeviceTime = None,
) -> JsonTextResponse:
    """Idempotent upsert. A stale upload gets the newer stored copy back.

    409: `client_missing`, `files_missing`, `session_locked`, `active_session_exists`,
    `wrong_device`. 403: `membership_ended`.
    422: `hash_mismatch`, `score_mismatch`, `unsupported_format`.
    """
    return JsonTextResponse(
        upload.save_session(db, keyring, storage, user, session_id, body, device_time)
    )
