"""Notifies and mails the employees that match a condition, in one statement for any number."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Insert, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from shiftmark.database import CompanyRecord
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import (
    Notification,
    NotificationKind,
    NotificationParams,
    QueuedEmail,
)

MANAGERS = Employee.role == Role.MANAGER


@dataclass(frozen=True)
class EmailText:
    """Plain text. It leaves the company's control, so it never holds medical details."""

    subject: str
    body: str


def _insert_per_recipient(
    model: type[CompanyRecord], company_id: UUID, recipients: ColumnElement[bool], **values: Any
) -> Insert:
    columns = model.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        Employee.company_id,
        *(
            value if isinstance(value, QueryableAttribute) else literal(value, columns[name].type)
            for name, value in values.items()
        ),
    ).where(Employee.company_id == company_id, Employee.status == EmployeeStatus.ACTIVE, recipients)
    return insert(model).from_select(["id", "company_id", *values], rows)


async def queue_email(
    session: AsyncSession,
    email: EmailText,
    *,
    company_id: UUID,
    recipients: ColumnElement[bool],
    now: datetime,
) -> None:
    await session.execute(
        _insert_per_recipient(
            QueuedEmail,
            company_id,
            recipients,
            recipient=Employee.email,
            subject=email.subject,
            body=email.body,
            next_attempt_at=now,
        )
    )


async def send_notification(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    company_id: UUID,
    recipients: ColumnElement[bool],
    now: datetime,
    record_id: UUID | None = None,
    at: datetime | None = None,
    params: NotificationParams | None = None,
    email: EmailText | None = None,
) -> list[UUID]:
    """Notifies the active employees that match `recipients`, and returns their ids."""
    statement = _insert_per_recipient(
        Notification,
        company_id,
        recipients,
        employee_id=Employee.id,
        kind=kind,
        record_id=record_id,
        at=at,
        params=params or {},
        created_at=now,
    )
    employee_ids = list(await session.scalars(statement.returning(Notification.employee_id)))
    if not employee_ids:
        return []
    if email:
        await queue_email(session, email, company_id=company_id, recipients=recipients, now=now)
    await publish_change(
        session,
        Collection.NOTIFICATIONS,
        company_id=company_id,
        employee_ids=employee_ids,
        to_managers=False,
    )
    return employee_ids
