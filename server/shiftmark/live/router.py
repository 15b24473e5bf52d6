import asyncio
from datetime import UTC, datetime, timedelta

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import authenticate_token
from shiftmark.errors import ApiError
from shiftmark.live.hub import LiveHub
from shiftmark.live.schemas import Collection, LiveAuthentication, LiveMessage
from shiftmark.notifications.push import PushChannel
from shiftmark.notifications.schemas import PushRegistration
from shiftmark.schemas import response_time_zone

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


async def _send_push_messages(
    websocket: WebSocket, push_channel: PushChannel, actor: Actor
) -> None:
    async with websocket.app.state.session_factory() as session:
        messages = await push_channel.load_new_messages(session, actor=actor)
    response_time_zone.set(actor.time_zone)
    for message in messages:
        await websocket.send_text(message.model_dump_json())


async def _receive_push_registration(
    websocket: WebSocket, token: str, push_channel: PushChannel
) -> None:
    """Returns when the client disconnects, or sends anything after its registration."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        return
    registration = PushRegistration.model_validate_json(message.get("text") or "")
    actor = await _authenticate_socket(websocket, token)
    async with websocket.app.state.session_factory.begin() as session:
        await push_channel.register_token(
            session, actor=actor, push_token=registration.push_token, now=datetime.now(UTC)
        )
    await websocket.receive()


async def _send_changes(websocket: WebSocket, token: str, push_channel: PushChannel) -> None:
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
            if Collection.NOTIFICATIONS in collections:
                await _send_push_messages(websocket, push_channel, subscription.actor)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    """Closes with code 1008 when the token is refused, at the start or later."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        token = LiveAuthentication.model_validate_json(message.get("text") or "").token
        push_channel = PushChannel()
        async with asyncio.TaskGroup() as task_group:
            sender = task_group.create_task(_send_changes(websocket, token, push_channel))
            await _receive_push_registration(websocket, token, push_channel)
            sender.cancel()
    except* (ApiError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* WebSocketDisconnect:
        pass
