from uuid import UUID

from shiftmark.notifications.models import NotificationKind, NotificationParams
from shiftmark.schemas import Instant, RequestModel, ResponseModel


class NotificationSummary(ResponseModel):
    id: UUID
    kind: NotificationKind
    record_id: UUID | None
    at: Instant | None
    params: NotificationParams
    created_at: Instant
    read_at: Instant | None


class ReadReceipt(RequestModel):
    """Marks one notification as read, or with `includeOlder` everything up to it."""

    include_older: bool = False
