"""Runs the servers of one Playwright run, on free ports and a temporary, seeded database.

Takes the directory of the web export, and prints the servers' URLs as one line of JSON. It stops
and drops the database when standard input closes, which also happens when its parent is killed.
"""

import asyncio
import json
import secrets
import socket
import sys
from datetime import UTC, datetime

import uvicorn
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic import SecretStr
from starlette.types import ASGIApp

from demo.seed import seed_database
from devtools.database import require_postgres
from devtools.mailbox import run_smtp_server
from devtools.panel import create_panel_app
from shiftmark.config import Settings
from shiftmark.main import create_app
from tooling.databases import create_temporary_database
from tooling.ports import find_free_port


def get_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


def create_preview_app(export_directory: str) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.mount("/", StaticFiles(directory=export_directory, html=True))
    return app


async def serve_until_stdin_closes(apps: dict[socket.socket, ASGIApp]) -> None:
    # With a short keep-alive, a test's request can race the closing of an idle connection.
    servers = {
        listener: uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=600))
        for listener, app in apps.items()
    }
    async with asyncio.TaskGroup() as tasks:
        for listener, server in servers.items():
            tasks.create_task(server.serve([listener]))
        await asyncio.to_thread(sys.stdin.read)
        for server in servers.values():
            server.should_exit = True


async def run_stack(database_url: str, export_directory: str) -> None:
    await seed_database(database_url, now=datetime.now(UTC))
    # These sockets listen already, so a request that arrives before its server starts waits.
    api, panel, preview = (socket.create_server(("127.0.0.1", 0)) for _ in range(3))
    settings = Settings(
        database_url=database_url,
        jwt_secret=SecretStr(secrets.token_hex(32)),
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
        smtp_security="none",
        smtp_sender="Shiftmark <no-reply@example.com>",
        cors_origins=[get_url(preview)],
    )
    with run_smtp_server(settings.smtp_port) as mailbox:
        urls = {"apiUrl": get_url(api), "devServerUrl": get_url(panel), "appUrl": get_url(preview)}
        print(json.dumps(urls), flush=True)
        await serve_until_stdin_closes(
            {
                api: create_app(settings),
                panel: create_panel_app(settings, mailbox),
                preview: create_preview_app(export_directory),
            }
        )


if __name__ == "__main__":
    require_postgres()
    with create_temporary_database("e2e") as temporary_url:
        asyncio.run(run_stack(temporary_url, export_directory=sys.argv[1]))
