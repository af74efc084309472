import shutil
from contextlib import suppress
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
        return self._get_attempt_path(job, job.attempt_number)

    def prepare_path(self, job: ExportJobRow) -> Path:
        """Create the directory of the job's archive, and delete what earlier attempts left."""
        self._exports_directory.mkdir(mode=0o700, exist_ok=True)
        self.get_user_directory(job.user_id).mkdir(exist_ok=True)
        for attempt_number in range(1, job.attempt_number):
            self._get_attempt_path(job, attempt_number).unlink(missing_ok=True)
        return self.get_path(job)

    def delete_user_archives(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.get_user_directory(user_id))

    def list_paths(self) -> set[Path]:
        return set(self._exports_directory.glob("*/*.zip"))

    def _get_attempt_path(self, job: ExportJobRow, attempt_number: int) -> Path:
        return self.get_user_directory(job.user_id) / f"{job.id}.{attempt_number}.zip"


async def get_archive_storage(settings: SettingsDep) -> ArchiveStorage:
    return ArchiveStorage(settings.storage_directory)


ArchiveStorageDep = Annotated[ArchiveStorage, Depends(get_archive_storage)]
