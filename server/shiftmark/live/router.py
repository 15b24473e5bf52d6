import asyncio
from datetime import UTC, datetime, timedelta

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import authenticate_token
from shiftmark.errors import ApiError
from shiftmark.live.hub import LiveHub
from shiftmark.live.schemas import Collection, LiveAuthentication, LiveMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 25
BATCH_INTERVAL_SECONDS = 0.25
REAUTHENTICATION_INTERVAL = timedelta(minutes=15)

router = APIRouter()


async def _authenticate_socket(websocket: WebSocket, token: str) -> Actor:
    state = websocket.app.state
    async with state.session_factory() as session:
        return await authenticate_token(
            session, token=token, settings=state.settings, now=datetime.now(UTC)
        )


async def _send_changes(websocket: WebSocket, token: str) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    with hub.open_subscription(await _authenticate_socket(websocket, token)) as subscription:
        # A revocation between the first check and the subscription notified nobody.
        subscription.actor = await _authenticate_socket(websocket, token)
        authenticated_at = datetime.now(UTC)
        collections: list[Collection] = []
        while True:
            await websocket.send_text(LiveMessage(collections=collections).model_dump_json())
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)
            collections = await subscription.wait_for_changes(HEARTBEAT_SECONDS)
            is_due = datetime.now(UTC) - authenticated_at > REAUTHENTICATION_INTERVAL
            if is_due or Collection.ACCOUNT in collections:
                subscription.actor = await _authenticate_socket(websocket, token)
                authenticated_at = datetime.now(UTC)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    """Closes with code 1008 when the token is refused, at the start or later."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        token = LiveAuthentication.model_validate_json(message.get("text") or "").token
        async with asyncio.TaskGroup() as task_group:
            sender = task_group.create_task(_send_changes(websocket, token))
            # The client sends nothing after its token, so this returns when it disconnects.
            await websocket.receive()
            sender.cancel()
    except* (ApiError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* WebSocketDisconnect:
        pass
