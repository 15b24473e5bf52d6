"""Moves a file's content between disk and PostgreSQL in chunks.

A whole value would be copied several times in memory, and each pooled connection would keep
buffers as large as the largest value that it has carried.
"""

from pathlib import Path

from anyio import open_file
from sqlalchemy import cast, func, select
from sqlalchemy.dialects.postgresql import OID
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.errors import NotFoundError
from shiftmark.files.models import StoredFile

CHUNK_BYTES = 128 * 1024


async def insert_file(session: AsyncSession, file: StoredFile, *, content_path: Path) -> None:
    """Collects the chunks in a large object, because appending to a column rewrites all of it."""
    object_id = cast(await session.scalar(select(func.lo_create(0))), OID)
    size_bytes = 0
    async with await open_file(content_path, "rb") as content:
        while chunk := await content.read(CHUNK_BYTES):
            await session.execute(select(func.lo_put(object_id, size_bytes, chunk)))
            size_bytes += len(chunk)
    file.size_bytes, file.content = size_bytes, func.lo_get(object_id)
    session.add(file)
    await session.flush()
    await session.execute(select(func.lo_unlink(object_id)))


async def copy_content(session: AsyncSession, file: StoredFile, *, output_path: Path) -> None:
    async with await open_file(output_path, "wb") as output:
        for offset in range(0, file.size_bytes, CHUNK_BYTES):
            chunk = await session.scalar(
                select(func.substr(StoredFile.content, offset + 1, CHUNK_BYTES)).where(
                    StoredFile.id == file.id
                )
            )
            # The file was deleted during the download.
            if chunk is None:
                raise NotFoundError(collection=StoredFile.__tablename__, id=str(file.id))
            await output.write(chunk)
