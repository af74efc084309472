from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from visitseal.dependencies import TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.exports import service
from visitseal.modules.exports.schemas import ExportJob, ExportJobPage, ExportRequest
from visitseal.modules.exports.storage import ArchiveStorageDep
from visitseal.task_queue import TaskQueueDep

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("", response_model_exclude_none=True)
def list_exports(user: CurrentUser, db: TransactionDep) -> ExportJobPage:
    """The caller's 50 latest exports, newest first."""
    return service.list_exports(db, user)


@router.put("/{export_id}", response_model_exclude_none=True)
def save_export(
    export_id: UUID,
    body: ExportRequest,
    user: CurrentUser,
    db: TransactionDep,
    task_queue: TaskQueueDep,
) -> ExportJob:
    """Records a `pdf`, or queues an `archive` of the matching finalised sessions. Idempotent.

    An archive of the scope `own` with no other filter also holds the profile, the clients and the
    sessions that are not finalised. 409: `export_conflict`, `export_limit_reached`.
    429: `rate_limited`.
    """
    return service.save_export(db, task_queue, user, export_id, body)


@router.post("/{export_id}/cancel", response_model_exclude_none=True)
def cancel_export(export_id: UUID, user: CurrentUser, db: TransactionDep) -> ExportJob:
    """Stops a queued or running job. A finished one is returned unchanged."""
    return service.cancel_export(db, user, export_id)


@router.get(
    "/{export_id}/archive",
    response_class=Response,
    responses={200: {"content": {"application/zip": {}}}},
)
def download_archive(
    export_id: UUID, user: CurrentUser, db: TransactionDep, archives: ArchiveStorageDep
) -> FileResponse:
    """403 if the caller has since lost access to any session in it.

    409: `export_not_ready`. 410: `export_expired`.
    """
    path, file_name = service.locate_archive(db, archives, user, export_id)
    return FileResponse(path, media_type="application/zip", filename=file_name)
