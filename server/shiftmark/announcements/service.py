from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.announcements.models import Announcement, ReadReceipt
from shiftmark.announcements.queries import get_announcement
from shiftmark.announcements.schemas import AnnouncementCreate, AnnouncementDetail
from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.files.models import FileKind, OwnerKind, StoredFile
from shiftmark.files.service import attach_file
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.records import find_replayed_record, get_record


async def create_announcement(
    session: AsyncSession, *, actor: Actor, body: AnnouncementCreate, now: datetime
) -> AnnouncementDetail:
    if await find_replayed_record(session, Announcement, body.id, actor=actor) is None:
        file = await attach_file(
            session,
            actor=actor,
            file_id=body.file_id,
            kind=FileKind.PDF,
            owner_kind=OwnerKind.ANNOUNCEMENT,
            owner_id=body.id,
        )
        session.add(
            Announcement(
                **body.model_dump(),
                size_bytes=file.size_bytes,
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
            )
        )
        colleague_ids = await session.scalars(
            select(Employee.id).where(
                Employee.company_id == actor.company_id, Employee.id != actor.employee_id
            )
        )
        await send_notification(
            session,
            NotificationKind.ANNOUNCEMENT_PUBLISHED,
            company_id=actor.company_id,
            recipient_ids=colleague_ids,
            now=now,
            record_id=body.id,
            params={"title": body.title},
        )
        await publish_change(
            session, Collection.ANNOUNCEMENTS, company_id=actor.company_id, to_everyone=True
        )
    return await get_announcement(session, actor=actor, announcement_id=body.id)


async def mark_announcement_read(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, now: datetime
) -> None:
    """Accepts a removed announcement, because the opening may have been queued offline."""
    announcement = await get_record(
        session, Announcement, announcement_id, actor=actor, lock=True, include_archived=True
    )
    if announcement.created_by == actor.employee_id:
        return
    new_receipt_id = await session.scalar(
        insert(ReadReceipt)
        .values(
            id=uuid4(),
            company_id=actor.company_id,
            announcement_id=announcement_id,
            employee_id=actor.employee_id,
            read_at=now,
        )
        .on_conflict_do_nothing()
        .returning(ReadReceipt.id)
    )
    if new_receipt_id:
        announcement.read_count += 1
        await publish_change(
            session,
            Collection.ANNOUNCEMENTS,
            company_id=actor.company_id,
            employee_ids=[actor.employee_id],
        )


async def remove_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, now: datetime
) -> None:
    announcement = await get_record(
        session, Announcement, announcement_id, actor=actor, lock=True, include_archived=True
    )
    if announcement.archived_at:
        return
    announcement.archived_at = now
    await session.execute(delete(StoredFile).where(StoredFile.id == announcement.file_id))
    await publish_change(
        session, Collection.ANNOUNCEMENTS, company_id=actor.company_id, to_everyone=True
    )
