from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.responses import FileResponse

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.files import service
from shiftmark.files.models import FileKind
from shiftmark.files.schemas import UploadedFile
from shiftmark.schemas import PathId
from shiftmark.transfers import Runner, TemporaryPath, UploadRoute, build_download

router = APIRouter(prefix="/files", tags=["files"], route_class=UploadRoute)


@router.post("", status_code=201)
async def create_file(
    file_id: Annotated[UUID, Form(alias="id")],
    kind: Annotated[FileKind, Form()],
    file: UploadFile,
    actor: CurrentActor,
    session: Session,
    temporary_path: TemporaryPath,
    runner: Runner,
    now: Now,
) -> UploadedFile:
    return await service.create_file(
        session,
        actor=actor,
        file_id=file_id,
        kind=kind,
        upload=file,
        temporary_path=temporary_path,
        runner=runner,
        now=now,
    )


@router.get("/{id}", response_class=Response)
async def download_file(
    file_id: PathId, actor: CurrentActor, session: Session, output_path: TemporaryPath
) -> FileResponse:
    media_type = await service.download_file(
        session, actor=actor, file_id=file_id, output_path=output_path
    )
    return build_download(output_path, media_type=media_type)
