from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class FileKind(StrEnum):
    PHOTO = "photo"
    PDF = "pdf"


class OwnerKind(StrEnum):
    """The kind of record that a file is attached to."""

    ANNOUNCEMENT = "announcement"
    INSPECTION = "inspection"
    REQUEST = "request"


class StoredFile(AuthoredRecord):
    __tablename__ = "files"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("owner_id IS NULL")),)

    kind: Mapped[FileKind]
    size_bytes: Mapped[int]
    # Has STORAGE EXTERNAL, because each chunk of a compressed value is decoded from its start.
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    owner_kind: Mapped[OwnerKind | None]
    owner_id: Mapped[UUID | None]
