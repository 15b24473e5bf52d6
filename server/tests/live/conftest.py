import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from shiftmark.live import router


@pytest.fixture(scope="session")
async def live_url(app):
    """Serves the running app with uvicorn, on a free loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve(sockets=[listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        server.should_exit = True
        await task


@pytest.fixture
async def open_socket(live_url, monkeypatch):
    monkeypatch.setattr(router, "BATCH_INTERVAL_SECONDS", 0)
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(live_url, proxy=None))
