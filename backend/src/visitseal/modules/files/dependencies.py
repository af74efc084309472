from typing import Annotated, cast

from fastapi import Depends, Request

from visitseal.modules.files.storage import FileStorage


async def get_storage(request: Request) -> FileStorage:
    return cast(FileStorage, request.app.state.storage)


StorageDep = Annotated[FileStorage, Depends(get_storage)]
