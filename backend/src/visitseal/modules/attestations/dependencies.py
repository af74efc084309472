from typing import Annotated, cast

from fastapi import Depends, Request

from visitseal.modules.attestations.keyring import Keyring


async def get_keyring(request: Request) -> Keyring:
    return cast(Keyring, request.app.state.keyring)


KeyringDep = Annotated[Keyring, Depends(get_keyring)]
