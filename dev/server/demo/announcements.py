"""Three announcements. Only the newest is unread by the demo logins, Maya among them."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, TIME_ZONE
from demo.notices import NOTICES, Notice, render_notice
from demo.people import PEOPLE, PEOPLE_BY_NAME, Person
from demo.records import insert_missing
from shiftmark.announcements.models import Announcement, ReadReceipt
from shiftmark.files.models import FileKind, OwnerKind, StoredFile

READER_SHARE = 0.75
MAX_READ_DELAY_MINUTES = 8 * 60


def _choose_readers(notice: Notice, random: Random) -> list[Person]:
    is_newest = notice is NOTICES[0]
    return [
        person
        for person in PEOPLE
        if person.company is MAIN_COMPANY
        and not person.has_exited
        and person.full_name != notice.author_name
        and (not is_newest if person.description else random.random() < READER_SHARE)
    ]


async def _seed_announcement(session: AsyncSession, notice: Notice, now: datetime) -> None:
    announcement_id = MAIN_COMPANY.derive_id("announcement", notice.title)
    # A removed announcement keeps its row, and its file must not come back.
    if await session.get(Announcement, announcement_id):
        return
    issue_day = now.astimezone(TIME_ZONE) - timedelta(days=notice.age_days)
    published_at = issue_day.replace(hour=9, minute=15, second=0, microsecond=0)
    author_fields = MAIN_COMPANY.build_author_fields(published_at) | {
        "created_by": PEOPLE_BY_NAME[notice.author_name].id
    }
    content = render_notice(notice, published_at.date())
    random = Random(notice.title)
    readers = _choose_readers(notice, random)

    file = StoredFile(
        id=MAIN_COMPANY.derive_id("file", notice.title),
        kind=FileKind.PDF,
        size_bytes=len(content),
        content=content,
        owner_kind=OwnerKind.ANNOUNCEMENT,
        owner_id=announcement_id,
        **author_fields,
    )
    announcement = Announcement(
        id=announcement_id,
        title=notice.title,
        file_id=file.id,
        size_bytes=file.size_bytes,
        read_count=len(readers),
        **author_fields,
    )
    receipts = [
        ReadReceipt(
            id=MAIN_COMPANY.derive_id("read-receipt", notice.title, reader.full_name),
            company_id=MAIN_COMPANY.id,
            announcement_id=announcement_id,
            employee_id=reader.id,
            read_at=published_at + timedelta(minutes=random.randint(2, MAX_READ_DELAY_MINUTES)),
        )
        for reader in readers
    ]
    await insert_missing(session, [file])
    await insert_missing(session, [announcement])
    await insert_missing(session, receipts)


async def seed_announcements(session: AsyncSession, now: datetime) -> None:
    for notice in NOTICES:
        await _seed_announcement(session, notice, now)
