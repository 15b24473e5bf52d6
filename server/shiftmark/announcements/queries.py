from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.announcements.models import Announcement, ReadReceipt
from shiftmark.announcements.schemas import (
    AnnouncementDetail,
    AnnouncementReader,
    AnnouncementReaderQuery,
    AnnouncementSummary,
)
from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employees.queries import NAME_ORDER
from shiftmark.errors import NotFoundError
from shiftmark.organization.models import Title
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.records import get_record


def build_read_condition(actor: Actor) -> ColumnElement[bool]:
    return (Announcement.created_by == actor.employee_id) | exists().where(
        ReadReceipt.announcement_id == Announcement.id, ReadReceipt.employee_id == actor.employee_id
    )


def select_summaries(actor: Actor) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Announcement.id,
            Announcement.title,
            Announcement.size_bytes,
            Announcement.created_at,
            Announcement.created_at.label("uploaded_at"),
            Announcement.file_id.label("file_url"),
            Employee.full_name.label("author_name"),
            build_read_condition(actor).label("is_read"),
            (Announcement.read_count if actor.is_manager else null()).label("read_count"),
        )
        .join_from(Announcement, Employee, Employee.id == Announcement.created_by)
        .where(Announcement.company_id == actor.company_id, Announcement.archived_at.is_(None))
    )


def _select_readers(announcement: Announcement, *, has_read: bool) -> Select[*tuple[Any, ...]]:
    statement = (
        select(*NAME_ORDER, Employee.full_name, Title.name.label("title_name"), ReadReceipt.read_at)
        .outerjoin_from(Employee, Title, Title.id == Employee.title_id)
        .outerjoin(
            ReadReceipt,
            (ReadReceipt.employee_id == Employee.id)
            & (ReadReceipt.announcement_id == announcement.id),
        )
        .where(Employee.company_id == announcement.company_id)
    )
    if has_read:
        return statement.where(ReadReceipt.employee_id.is_not(None))
    return statement.where(
        ReadReceipt.employee_id.is_(None),
        Employee.status == EmployeeStatus.ACTIVE,
        Employee.id != announcement.created_by,
    )


async def list_announcements(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[AnnouncementSummary]:
    return await fetch_page(
        session,
        select_summaries(actor),
        item_type=AnnouncementSummary,
        query=query,
        order_by=[Announcement.created_at, Announcement.id],
        descending=True,
    )


async def _count_unread_staff(session: AsyncSession, announcement_id: UUID) -> int:
    """Subtracts the active readers from the active staff, without matching each to a receipt."""
    is_colleague = (Employee.company_id == Announcement.company_id) & (
        Employee.id != Announcement.created_by
    )
    active_count = select(func.count()).where(
        is_colleague, Employee.status == EmployeeStatus.ACTIVE
    )
    exited_reader_count = select(func.count()).where(
        is_colleague,
        Employee.status == EmployeeStatus.EXITED,
        ReadReceipt.employee_id == Employee.id,
        ReadReceipt.announcement_id == Announcement.id,
    )
    active_reader_count = Announcement.read_count - exited_reader_count.scalar_subquery()
    result = await session.execute(
        select(active_count.scalar_subquery() - active_reader_count).where(
            Announcement.id == announcement_id
        )
    )
    return int(result.scalar_one())


async def get_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, include_read_by: bool = True
) -> AnnouncementDetail:
    result = await session.execute(
        select_summaries(actor).where(Announcement.id == announcement_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(collection=Announcement.__tablename__, id=str(announcement_id))
    detail = AnnouncementDetail.model_validate(row)
    if not actor.is_manager:
        return detail
    detail.unread_count = await _count_unread_staff(session, announcement_id)
    if include_read_by:
        reader_ids = await session.scalars(
            select(ReadReceipt.employee_id)
            .where(ReadReceipt.announcement_id == announcement_id)
            .order_by(ReadReceipt.read_at)
        )
        detail.read_by = list(reader_ids)
    return detail


async def list_readers(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, query: AnnouncementReaderQuery
) -> Page[AnnouncementReader]:
    announcement = await get_record(session, Announcement, announcement_id, actor=actor)
    return await fetch_page(
        session,
        _select_readers(announcement, has_read=query.has_read),
        item_type=AnnouncementReader,
        query=query,
        order_by=NAME_ORDER,
    )
