"""What uploads and downloads share. Their content passes through temporary files, not memory."""

from collections.abc import Callable, Coroutine, Iterator
from datetime import UTC, datetime
from pathlib import Path
from shutil import copyfileobj
from tempfile import TemporaryDirectory
from typing import Annotated, Any

from anyio import to_thread
from fastapi import Depends, Request, Response, UploadFile
from fastapi.responses import FileResponse
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.sessions import authenticate_token
from shiftmark.errors import InvalidTokenError
from shiftmark.subprocess_runner import SubprocessRunner

DOWNLOAD_HEADERS = {"X-Content-Type-Options": "nosniff"}


def create_temporary_path() -> Iterator[Path]:
    """The file is removed after the response."""
    with TemporaryDirectory() as directory:
        yield Path(directory, "content")


TemporaryPath = Annotated[Path, Depends(create_temporary_path)]


async def get_subprocess_runner(request: Request) -> SubprocessRunner:
    runner: SubprocessRunner = request.app.state.subprocess_runner
    return runner


Runner = Annotated[SubprocessRunner, Depends(get_subprocess_runner)]


async def _authenticate_request(request: Request) -> None:
    credentials = await HTTPBearer(auto_error=False)(request)
    if credentials is None:
        raise InvalidTokenError
    state = request.app.state
    # A session of its own, so that no connection is held while the body arrives.
    async with state.session_factory() as session:
        await authenticate_token(
            session, token=credentials.credentials, settings=state.settings, now=datetime.now(UTC)
        )


class UploadRoute(APIRoute):
    """Checks the token before the body is read. FastAPI runs dependencies only after that."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle_request(request: Request) -> Response:
            await _authenticate_request(request)
            return await handle_request(request)

        return authenticate_and_handle_request if self.body_field else handle_request


async def release_connection(session: AsyncSession) -> None:
    """Ends the transaction, so that requests that wait for the subprocess leave the pool free."""
    await session.commit()


async def save_upload(upload: UploadFile, path: Path) -> None:
    def copy_upload() -> None:
        with path.open("wb") as output:
            copyfileobj(upload.file, output)

    await to_thread.run_sync(copy_upload)


def build_download(path: Path, *, media_type: str, file_name: str | None = None) -> FileResponse:
    return FileResponse(path, headers=DOWNLOAD_HEADERS, media_type=media_type, filename=file_name)
