"""Who may open the WebSocket. tests/live covers which changes an open one receives."""

import asyncio
import json

import pytest

from tests.access.callers import STAFF, Caller

SCOPE = {"type": "websocket", "path": "/live", "headers": [], "query_string": b""}


async def receive_first_reply(app, token):
    """Returns the ASGI event that follows the token."""
    to_app, from_app = asyncio.Queue(), asyncio.Queue()
    to_app.put_nowait({"type": "websocket.connect"})
    to_app.put_nowait({"type": "websocket.receive", "text": json.dumps({"token": token})})
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(app(dict(SCOPE), to_app.get, from_app.put))
        _accept, reply = await from_app.get(), await from_app.get()
        to_app.put_nowait({"type": "websocket.disconnect", "code": 1000})
    return reply


@pytest.mark.parametrize("caller", Caller)
async def test_only_active_staff_are_greeted(sample_app, sample_company, clock, caller):
    token = "" if caller is Caller.ANONYMOUS else sample_company.clients[caller].token

    reply = await receive_first_reply(sample_app, token)

    is_active_staff = caller in (*STAFF, Caller.FOREIGN_MANAGER)
    assert reply["type"] == ("websocket.send" if is_active_staff else "websocket.close")
