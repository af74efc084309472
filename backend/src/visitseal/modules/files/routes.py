from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from visitseal.dependencies import DatabaseDep, TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser, DetachedUser
from visitseal.modules.files import service
from visitseal.modules.files.dependencies import StorageDep
from visitseal.modules.files.multipart import FILE_FORM_OPENAPI, receive_file
from visitseal.modules.files.schemas import MEDIA_TYPES, StoredFile
from visitseal.modules.files.thumbnails import create_thumbnail
from visitseal.schemas import Sha256

router = APIRouter(tags=["files"])


@router.put("/files/{storage_key}", openapi_extra=FILE_FORM_OPENAPI)
async def upload_file(
    storage_key: Sha256,
    request: Request,
    user: DetachedUser,
    database: DatabaseDep,
    storage: StorageDep,
) -> StoredFile:
    """Stores a PDF, JPEG or PNG of up to 15 MiB under its SHA-256. Idempotent.

    413: `file_too_large`. 415: `unsupported_file_type`. 422: `hash_mismatch`.
    """
    async with receive_file(request) as content:
        return await service.store_file(database, storage, user, storage_key, content)


@router.get(
    "/sessions/{session_id}/files/{storage_key}",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
def download_file(
    session_id: UUID,
    storage_key: Sha256,
    user: CurrentUser,
    db: TransactionDep,
    storage: StorageDep,
) -> FileResponse:
    path, media_type = service.locate_session_file(db, storage, user, session_id, storage_key)
    return FileResponse(path, media_type=media_type, headers={"X-Content-Type-Options": "nosniff"})


@router.get(
    "/sessions/{session_id}/files/{storage_key}/thumbnail",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def download_thumbnail(
    session_id: UUID,
    storage_key: Sha256,
    user: CurrentUser,
    db: TransactionDep,
    storage: StorageDep,
) -> Response:
    """An upright JPEG of at most 640 px a side. A PDF gets 415 `unsupported_file_type`."""
    path, _ = service.locate_session_file(db, storage, user, session_id, storage_key)
    return Response(create_thumbnail(path), media_type="image/jpeg")
