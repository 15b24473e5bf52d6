"""Notifies and mails active employees, in one statement for any number."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Insert, SQLColumnExpression, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.database import CompanyRecord
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import (
    Notification,
    NotificationKind,
    NotificationParams,
    QueuedEmail,
)

NOW = bindparam("now", type_=Notification.created_at.type)
RECIPIENTS = (
    select(Employee.id, Employee.company_id, Employee.email)
    .where(
        Employee.id == any_(bindparam("recipient_ids", type_=ARRAY(Uuid))),
        Employee.company_id == bindparam("recipient_company_id"),
        Employee.status == EmployeeStatus.ACTIVE,
    )
    .cte("recipients")
)


def _insert_per_recipient(
    model: type[CompanyRecord], *parameter_names: str, **values: SQLColumnExpression[Any]
) -> Insert:
    """Each of `parameter_names` names a column, and the parameter that fills it."""
    columns = model.__table__.columns
    values |= {name: bindparam(name, type_=columns[name].type) for name in parameter_names}
    rows = select(func.gen_random_uuid(), RECIPIENTS.c.company_id, *values.values())
    return insert(model).from_select(["id", "company_id", *values], rows)


INSERT_EMAILS = _insert_per_recipient(
    QueuedEmail, "subject", "body", recipient=RECIPIENTS.c.email, next_attempt_at=NOW
)
INSERT_NOTIFICATIONS = _insert_per_recipient(
    Notification, "kind", "record_id", "at", "params", employee_id=RECIPIENTS.c.id, created_at=NOW
).returning(Notification.employee_id)
INSERT_NOTIFICATIONS_AND_EMAILS = INSERT_NOTIFICATIONS.add_cte(INSERT_EMAILS.cte("emails"))


@dataclass(frozen=True)
class EmailText:
    """Plain text. It leaves the company's control, so it never holds medical details."""

    subject: str
    body: str


def _build_parameters(
    company_id: UUID, recipient_ids: Iterable[UUID], email: EmailText | None, now: datetime
) -> dict[str, object]:
    return {
        "recipient_company_id": company_id,
        "recipient_ids": list(recipient_ids),
        "now": now,
        **(vars(email) if email else {}),
    }


async def queue_email(
    session: AsyncSession,
    email: EmailText,
    *,
    company_id: UUID,
    recipient_ids: Iterable[UUID],
    now: datetime,
) -> None:
    await session.flush()
    connection = await session.connection()
    await connection.execute(
        INSERT_EMAILS, _build_parameters(company_id, recipient_ids, email, now)
    )


async def send_notification(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    company_id: UUID,
    recipient_ids: Iterable[UUID],
    now: datetime,
    record_id: UUID | None = None,
    at: datetime | None = None,
    params: NotificationParams | None = None,
    email: EmailText | None = None,
) -> None:
    # Through the session, parameters would turn the statement into an ORM bulk insert.
    await session.flush()
    connection = await session.connection()
    result = await connection.scalars(
        INSERT_NOTIFICATIONS_AND_EMAILS if email else INSERT_NOTIFICATIONS,
        _build_parameters(company_id, recipient_ids, email, now)
        | {"kind": kind, "record_id": record_id, "at": at, "params": params or {}},
    )
    if notified_ids := result.all():
        await publish_change(
            session,
            Collection.NOTIFICATIONS,
            company_id=company_id,
            employee_ids=notified_ids,
            to_managers=False,
        )
