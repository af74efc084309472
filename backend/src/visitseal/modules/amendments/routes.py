from uuid import UUID

from fastapi import APIRouter

from visitseal.dependencies import TransactionDep
from visitseal.modules.amendments import service
from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.attestations.dependencies import KeyringDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.files.dependencies import StorageDep
from visitseal.modules.sessions.schemas import Session
from visitseal.responses import JsonTextResponse

router = APIRouter(tags=["amendments"])


@router.put("/sessions/{session_id}/amendments/{amendment_id}", response_model=Session)
def add_amendment(
    session_id: UUID,
    amendment_id: UUID,
    body: Amendment,
    user: CurrentUser,
    db: TransactionDep,
    keyring: KeyringDep,
    storage: StorageDep,
) -> JsonTextResponse:
    """Appends an amendment and extends the session's attestation. Idempotent.

    409: `files_missing`, `session_not_finalised`, `amendment_conflict`, `amendment_limit_reached`,
    `record_mismatch`. 422: `hash_mismatch`.
    """
    return JsonTextResponse(
        service.add_amendment(db, keyring, storage, user, session_id, amendment_id, body)
    )
