from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from visitseal.dependencies import ClientIp, DatabaseDep, SettingsDep
from visitseal.modules.attestations.dependencies import KeyringDep
from visitseal.modules.files.dependencies import StorageDep
from visitseal.modules.verification import page, service

router = APIRouter(tags=["verification"])


@router.get("/verify/{session_id}/{content_hash}", response_class=HTMLResponse)
async def show_verification_page(
    # Plain strings, so that a mistyped address gets a page and not a JSON error.
    session_id: str,
    content_hash: str,
    client_ip: ClientIp,
    database: DatabaseDep,
    settings: SettingsDep,
    keyring: KeyringDep,
    storage: StorageDep,
) -> HTMLResponse:
    """The target of a pack's QR code. Needs no account, and answers in HTML with every status."""
    result = await service.verify_session(
        database, settings, keyring, storage, client_ip, session_id, content_hash
    )
    return page.render_page(result)
