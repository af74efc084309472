from fastapi import APIRouter, WebSocket

from visitseal.modules.notifications import service

router = APIRouter()


@router.websocket("/notifications")
async def stream_notifications(websocket: WebSocket) -> None:
    state = websocket.app.state
    await service.serve_connection(
        websocket, state.settings, state.database, state.notification_hub
    )
