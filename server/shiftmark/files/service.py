from datetime import datetime
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.body_limit import BYTES_PER_MB
from shiftmark.errors import BodyTooLargeError, ForbiddenError, NotFoundError
from shiftmark.files.access import can_download_file
from shiftmark.files.content import sanitize_photo, validate_pdf
from shiftmark.files.errors import DamagedPdfError, FileAlreadyAttachedError
from shiftmark.files.models import FileKind, OwnerKind, StoredFile
from shiftmark.files.schemas import UploadedFile
from shiftmark.files.storage import copy_content, insert_file
from shiftmark.records import find_replayed_record, get_record
from shiftmark.subprocess_runner import SubprocessAbortedError, SubprocessRunner
from shiftmark.transfers import release_connection, save_upload

LIMIT_MB_BY_KIND = {FileKind.PHOTO: 10, FileKind.PDF: 20}
MEDIA_TYPES = {FileKind.PHOTO: "image/jpeg", FileKind.PDF: "application/pdf"}


async def _save_valid_content(
    upload: UploadFile, path: Path, *, kind: FileKind, runner: SubprocessRunner
) -> None:
    if (upload.size or 0) > LIMIT_MB_BY_KIND[kind] * BYTES_PER_MB:
        raise BodyTooLargeError(limit_mb=LIMIT_MB_BY_KIND[kind])
    await save_upload(upload, path)
    if kind is FileKind.PHOTO:
        await runner.run_function(sanitize_photo, path)
        return
    try:
        await runner.run_function(validate_pdf, path)
    # Nothing states how far a PDF's streams expand, so only the subprocess's limits bound them.
    except SubprocessAbortedError as error:
        raise DamagedPdfError from error


async def create_file(
    session: AsyncSession,
    *,
    actor: Actor,
    file_id: UUID,
    kind: FileKind,
    upload: UploadFile,
    temporary_path: Path,
    runner: SubprocessRunner,
    now: datetime,
) -> UploadedFile:
    if kind is FileKind.PDF and not actor.is_manager:
        raise ForbiddenError
    uploaded_file = UploadedFile(id=file_id, file_url=file_id)
    if await find_replayed_record(session, StoredFile, file_id, actor=actor):
        return uploaded_file
    await release_connection(session)
    await _save_valid_content(upload, temporary_path, kind=kind, runner=runner)
    # A concurrent copy of the request may have stored the file meanwhile.
    if await find_replayed_record(session, StoredFile, file_id, actor=actor) is None:
        file = StoredFile(
            id=file_id,
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            kind=kind,
        )
        await insert_file(session, file, content_path=temporary_path)
    return uploaded_file


async def attach_file(
    session: AsyncSession,
    *,
    actor: Actor,
    file_id: UUID,
    kind: FileKind,
    owner_kind: OwnerKind,
    owner_id: UUID,
) -> StoredFile:
    """Only the uploader can attach a file, and to one record only. Repeating it is harmless."""
    file = await get_record(session, StoredFile, file_id, actor=actor, lock=True)
    if file.created_by != actor.employee_id or file.kind is not kind:
        raise NotFoundError(collection=StoredFile.__tablename__, id=str(file_id))
    if file.owner_id and (file.owner_kind, file.owner_id) != (owner_kind, owner_id):
        raise FileAlreadyAttachedError(file_id=str(file_id))
    file.owner_kind, file.owner_id = owner_kind, owner_id
    return file


async def download_file(
    session: AsyncSession, *, actor: Actor, file_id: UUID, output_path: Path
) -> str:
    """Writes the content to `output_path`, and returns its media type."""
    file = await get_record(session, StoredFile, file_id, actor=actor)
    if not await can_download_file(session, actor=actor, file=file):
        raise ForbiddenError
    await copy_content(session, file, output_path=output_path)
    return MEDIA_TYPES[file.kind]
