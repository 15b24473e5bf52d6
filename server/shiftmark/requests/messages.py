"""Notifications and e-mails about requests. An e-mail has no free text and no medical detail."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import Notification, NotificationKind, NotificationParams
from shiftmark.notifications.sending import EmailText, send_notification
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.workflows.models import RequestType

REQUEST_NOUNS = {
    RequestType.LEAVE: "leave request",
    RequestType.ADVANCE: "salary advance request",
    RequestType.OVERTIME: "overtime request",
    RequestType.VISIT: "request",
    RequestType.RESIGNATION: "resignation",
}
OUTCOME_KINDS = {
    RequestStatus.APPROVED: NotificationKind.REQUEST_APPROVED,
    RequestStatus.REJECTED: NotificationKind.REQUEST_REJECTED,
    RequestStatus.CANCELLED: NotificationKind.REQUEST_CANCELLED,
}


def build_request_params(request: StaffRequest, person_name: str) -> NotificationParams:
    return {
        "requestType": request.type,
        "personName": person_name,
        "startDate": str(request.start_date),
        "endDate": str(request.end_date or request.start_date),
    }


async def publish_request_change(
    session: AsyncSession, request: StaffRequest, *, approver_ids: Iterable[UUID]
) -> None:
    await publish_change(
        session,
        Collection.REQUESTS,
        company_id=request.company_id,
        employee_ids=[request.employee_id, *approver_ids],
    )


async def notify_approvers(
    session: AsyncSession,
    request: StaffRequest,
    *,
    approver_ids: Iterable[UUID],
    requester_name: str,
    now: datetime,
) -> None:
    noun = REQUEST_NOUNS[request.type]
    await send_notification(
        session,
        NotificationKind.REQUEST_AWAITING,
        company_id=request.company_id,
        recipient_ids=approver_ids,
        now=now,
        record_id=request.id,
        params=build_request_params(request, requester_name),
        email=EmailText(
            subject=f"{requester_name}'s {noun} is waiting for you",
            body=f"{requester_name}'s {noun} needs your decision. Open Shiftmark to review it.",
        ),
    )


async def mark_awaiting_read(
    session: AsyncSession, request: StaffRequest, *, approver_ids: Iterable[UUID], now: datetime
) -> None:
    """Once a step is over, its notifications no longer count on the approvers' bells."""
    await session.execute(
        update(Notification)
        .where(
            Notification.employee_id.in_(approver_ids),
            Notification.read_at.is_(None),
            Notification.record_id == request.id,
            Notification.kind == NotificationKind.REQUEST_AWAITING,
        )
        .values(read_at=now)
    )


async def notify_outcome(
    session: AsyncSession, request: StaffRequest, *, actor: Actor, now: datetime
) -> None:
    """Tells the requester of the request's status, unless the requester set it."""
    if request.employee_id == actor.employee_id:
        return
    noun = REQUEST_NOUNS[request.type]
    await send_notification(
        session,
        OUTCOME_KINDS[request.status],
        company_id=request.company_id,
        recipient_ids=[request.employee_id],
        now=now,
        record_id=request.id,
        params=build_request_params(request, actor.full_name),
        email=EmailText(
            subject=f"Your {noun} was {request.status}",
            body=f"{actor.full_name} {request.status} your {noun}. Open Shiftmark for the details.",
        ),
    )


async def notify_withdrawal(
    session: AsyncSession,
    request: StaffRequest,
    *,
    approver_ids: Iterable[UUID],
    requester_name: str,
    now: datetime,
) -> None:
    await send_notification(
        session,
        NotificationKind.REQUEST_WITHDRAWN,
        company_id=request.company_id,
        recipient_ids=approver_ids,
        now=now,
        record_id=request.id,
        params=build_request_params(request, requester_name),
    )
