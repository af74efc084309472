from visitseal.errors import ApiError
from visitseal.modules.files.schemas import MAX_FILE_BYTES


class FilesMissingError(ApiError):
    status, code = 409, "files_missing"


class FileTooLargeError(ApiError):
    status, code = 413, "file_too_large"

    def __init__(self) -> None:
        super().__init__(f"The file exceeds {MAX_FILE_BYTES} bytes.")


class UnsupportedFileTypeError(ApiError):
    status, code = 415, "unsupported_file_type"
