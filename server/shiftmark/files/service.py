import asyncio
from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.body_limit import BYTES_PER_MB
from shiftmark.errors import BodyTooLargeError, ForbiddenError, NotFoundError
from shiftmark.files.access import can_download_file
from shiftmark.files.content import sanitize_photo, validate_pdf
from shiftmark.files.errors import FileAlreadyAttachedError
from shiftmark.files.models import FileKind, OwnerKind, StoredFile
from shiftmark.files.schemas import UploadedFile
from shiftmark.records import find_replayed_record, get_record

LIMIT_MB_BY_KIND = {FileKind.PHOTO: 10, FileKind.PDF: 20}
MEDIA_TYPES = {FileKind.PHOTO: "image/jpeg", FileKind.PDF: "application/pdf"}


async def _read_valid_content(upload: UploadFile, kind: FileKind) -> bytes:
    if (upload.size or 0) > LIMIT_MB_BY_KIND[kind] * BYTES_PER_MB:
        raise BodyTooLargeError(limit_mb=LIMIT_MB_BY_KIND[kind])
    content = await upload.read()
    if kind is FileKind.PHOTO:
        return await asyncio.to_thread(sanitize_photo, content)
    await asyncio.to_thread(validate_pdf, content)
    return content


async def create_file(
    session: AsyncSession,
    *,
    actor: Actor,
    file_id: UUID,
    kind: FileKind,
    upload: UploadFile,
    now: datetime,
) -> UploadedFile:
    if kind is FileKind.PDF and not actor.is_manager:
        raise ForbiddenError
    if await find_replayed_record(session, StoredFile, file_id, actor=actor) is None:
        content = await _read_valid_content(upload, kind)
        session.add(
            StoredFile(
                id=file_id,
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
                kind=kind,
                size_bytes=len(content),
                content=content,
            )
        )
    return UploadedFile(id=file_id, file_url=file_id)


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


async def read_file(session: AsyncSession, *, actor: Actor, file_id: UUID) -> tuple[bytes, str]:
    """Returns the content and its media type."""
    file = await get_record(session, StoredFile, file_id, actor=actor)
    if not await can_download_file(session, actor=actor, file=file):
        raise ForbiddenError
    result = await session.execute(select(StoredFile.content).where(StoredFile.id == file_id))
    return result.scalar_one(), MEDIA_TYPES[file.kind]
