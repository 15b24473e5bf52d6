"""The API process: `uvicorn shiftmark.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from shiftmark.api import api_router
from shiftmark.auth.dependencies import UTC_OFFSET_HEADER
from shiftmark.body_limit import BodyLimitMiddleware
from shiftmark.cache_control import NoStoreMiddleware
from shiftmark.config import Settings
from shiftmark.database import create_database_engine, create_session_factory
from shiftmark.error_handlers import add_error_handlers
from shiftmark.live.hub import LiveHub
from shiftmark.subprocess_runner import SubprocessRunner


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    app.state.session_factory = create_session_factory(engine)
    app.state.live_hub = LiveHub()
    listener = asyncio.create_task(app.state.live_hub.listen_for_changes(settings.database_url))
    app.state.subprocess_runner = SubprocessRunner()
    # Modules and models live as long as the process. Scanning them pauses every request.
    gc.freeze()
    yield
    app.state.subprocess_runner.stop_process()
    listener.cancel()
    await asyncio.wait([listener])
    await engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(
        lifespan=lifespan,
        openapi_url=None,
        # Each part of a form is held in memory up to 1 MB, and the defaults allow 2,000 parts.
        form_limits={"max_files": 1, "max_fields": 10, "max_part_size": 1024},
    )
    app.state.settings = settings
    app.include_router(api_router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[UTC_OFFSET_HEADER],
    )
    return app
