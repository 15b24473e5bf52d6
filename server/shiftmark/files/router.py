from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.files import service
from shiftmark.files.models import FileKind
from shiftmark.files.schemas import UploadedFile
from shiftmark.schemas import PathId

router = APIRouter(prefix="/files", tags=["files"])


@router.post("", status_code=201)
async def create_file(
    file_id: Annotated[UUID, Form(alias="id")],
    kind: Annotated[FileKind, Form()],
    file: UploadFile,
    actor: CurrentActor,
    session: Session,
    now: Now,
) -> UploadedFile:
    return await service.create_file(
        session, actor=actor, file_id=file_id, kind=kind, upload=file, now=now
    )


@router.get("/{id}", response_class=Response)
async def download_file(file_id: PathId, actor: CurrentActor, session: Session) -> Response:
    content, media_type = await service.read_file(session, actor=actor, file_id=file_id)
    headers = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type=media_type, headers=headers)
