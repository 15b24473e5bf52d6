from uuid import UUID

from pydantic import Field

from shiftmark.files.schemas import FileUrl
from shiftmark.pagination import PageQuery
from shiftmark.schemas import Instant, Name, RequestModel, ResponseModel


class AnnouncementCreate(RequestModel):
    id: UUID
    title: Name
    file_id: UUID


class AnnouncementQuery(RequestModel):
    include_read_by: bool = Field(
        default=True, description="`readBy` grows with the staff. `/readers` returns it in pages."
    )


class AnnouncementReaderQuery(PageQuery):
    has_read: bool = True


class AnnouncementSummary(ResponseModel):
    id: UUID
    title: str
    file_url: FileUrl
    size_bytes: int
    uploaded_at: Instant
    author_name: str
    is_read: bool
    read_count: int | None = Field(description="Null unless the caller is a manager.")


class AnnouncementDetail(AnnouncementSummary):
    read_by: list[UUID] | None = Field(
        default=None,
        description="Employee ids. Null unless a manager calls with `includeReadBy` true.",
    )
    unread_count: int | None = Field(
        default=None, description="Active staff only. Null unless the caller is a manager."
    )


class AnnouncementReader(ResponseModel):
    id: UUID
    full_name: str
    title_name: str | None
    read_at: Instant | None
