from uuid import UUID

from shiftmark.notifications.models import NotificationKind, NotificationParams
from shiftmark.schemas import Instant, Name, RequestModel, ResponseModel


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


class PushRegistration(RequestModel):
    """The client's optional second WebSocket message. It starts the `PushMessage`s."""

    push_token: Name


class PushMessage(ResponseModel):
    notification: NotificationSummary
