from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import JSONResponse

from visitseal.dependencies import DeviceTime, TransactionDep
from visitseal.modules.attestations.dependencies import KeyringDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.incidents import service, upload
from visitseal.modules.incidents.schemas import (
    Incident,
    IncidentChangePage,
    IncidentPage,
    IncidentSearch,
    IncidentUpload,
)
from visitseal.modules.sessions.changes import CURSOR_PATTERN

router = APIRouter(prefix="/incidents", tags=["incidents"])


@router.get("", response_model=IncidentChangePage)
def list_incident_changes(
    user: CurrentUser,
    db: TransactionDep,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN)] = "",
    limit: Annotated[int, Query(ge=1, le=200)] = 100,
) -> JSONResponse:
    """The caller's own incidents that arrived after the cursor `since`, as for sessions."""
    return JSONResponse(service.list_changes(db, user, since, limit))


@router.post("/search", response_model=IncidentPage)
def search_incidents(
    request: IncidentSearch, user: CurrentUser, db: TransactionDep
) -> JSONResponse:
    """The readable incidents that match, latest received first. Scope `shared` matches none."""
    return JSONResponse(service.search_incidents(db, user, request))


@router.get("/{incident_id}", response_model=Incident)
def get_incident(incident_id: UUID, user: CurrentUser, db: TransactionDep) -> JSONResponse:
    """The incident as stored, even if tampered with. 404 also when the caller may not read it."""
    return JSONResponse(service.get_incident(db, user, incident_id))


@router.put("/{incident_id}", response_model=Incident)
def save_incident(
    incident_id: UUID,
    body: IncidentUpload,
    user: CurrentUser,
    db: TransactionDep,
    keyring: KeyringDep,
    device_time: DeviceTime = None,
) -> JSONResponse:
    """Stores and attests an incident, on any plan. Idempotent.

    409: `client_missing`, `incident_conflict`, `incident_limit_reached`. 403: `membership_ended`.
    422: `hash_mismatch`.
    """
    return JSONResponse(upload.save_incident(db, keyring, user, incident_id, body, device_time))
