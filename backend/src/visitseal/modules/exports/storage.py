from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from visitseal.dependencies import SettingsDep
from visitseal.modules.exports.models import ExportJobRow


class ArchiveStorage:
    """Keeps each archive at `exports/USER_ID/JOB_ID.ATTEMPT.zip` under the storage directory.

    Each attempt has its own file, and the job's row names the attempt that completed.
    """

    def __init__(self, directory: Path) -> None:
        self._exports_directory = directory / "exports"

    def get_user_directory(self, user_id: UUID) -> Path:
        return self._exports_directory / str(user_id)

    def get_path(self, job: ExportJobRow) -> Path:
        return self.get_user_directory(job.user_id) / f"{job.id}.{job.attempt_number}.zip"

    def create_user_directory(self, user_id: UUID) -> None:
        self._exports_directory.mkdir(mode=0o700, exist_ok=True)
        self.get_user_directory(user_id).mkdir(exist_ok=True)

    def list_paths(self) -> list[Path]:
        return list(self._exports_directory.glob("*/*.zip"))


async def get_archive_storage(settings: SettingsDep) -> ArchiveStorage:
    return ArchiveStorage(settings.storage_directory)


ArchiveStorageDep = Annotated[ArchiveStorage, Depends(get_archive_storage)]
