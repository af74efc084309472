from enum import StrEnum

from visitseal.schemas import ApiModel, Sha256

MAX_FILE_BYTES = 15 * 1024 * 1024


class FileType(StrEnum):
    PDF = "pdf"
    JPEG = "jpeg"
    PNG = "png"


MEDIA_TYPES: dict[str, str] = {
    FileType.PDF: "application/pdf",
    FileType.JPEG: "image/jpeg",
    FileType.PNG: "image/png",
}


class StoredFile(ApiModel):
    storage_key: Sha256
    mime: FileType
    size_bytes: int
