from datetime import datetime

from sqlalchemy import ColumnElement, Exists, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.accidents.home import get_accidents_home
from shiftmark.announcements.home import get_announcements_home
from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import get_account
from shiftmark.database import CompanyRecord
from shiftmark.employees.models import Employee
from shiftmark.home.attendance import get_attendance, list_own_shifts
from shiftmark.home.schemas import Home, ManagerOverview, SetupProgress
from shiftmark.notifications.service import count_unread_notifications
from shiftmark.organization.models import Department, Title
from shiftmark.patrols.home import get_patrols_home
from shiftmark.points.models import VerificationPoint
from shiftmark.requests.home import get_requests_home
from shiftmark.shift_reviews.home import get_shift_reviews_home
from shiftmark.shifts.models import Shift
from shiftmark.tasks.home import get_tasks_home


async def _get_setup_progress(session: AsyncSession, *, actor: Actor) -> SetupProgress:
    def has_any(model: type[CompanyRecord], *conditions: ColumnElement[bool]) -> Exists:
        return exists().where(model.company_id == actor.company_id, *conditions)

    result = await session.execute(
        select(
            has_any(Department, Department.archived_at.is_(None)).label("has_departments"),
            has_any(Title, Title.archived_at.is_(None)).label("has_titles"),
            has_any(Employee, Employee.id != actor.employee_id).label("has_staff"),
            has_any(VerificationPoint, VerificationPoint.archived_at.is_(None)).label("has_points"),
            has_any(Shift).label("has_shifts"),
        )
    )
    return SetupProgress.model_validate(result.one())


async def _get_manager_overview(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> ManagerOverview:
    return ManagerOverview(
        setup=await _get_setup_progress(session, actor=actor),
        attendance=await get_attendance(session, actor=actor, now=now),
        accidents=await get_accidents_home(session, actor=actor, now=now),
        shift_reviews=await get_shift_reviews_home(session, actor=actor, now=now),
    )


async def get_home(session: AsyncSession, *, actor: Actor, now: datetime) -> Home:
    manager = (
        await _get_manager_overview(session, actor=actor, now=now) if actor.is_manager else None
    )
    return Home(
        account=await get_account(session, employee_id=actor.employee_id),
        shifts=await list_own_shifts(session, actor=actor, now=now),
        unread_notification_count=await count_unread_notifications(session, actor=actor),
        announcements=await get_announcements_home(session, actor=actor, now=now),
        patrols=await get_patrols_home(session, actor=actor, now=now),
        requests=await get_requests_home(session, actor=actor, now=now),
        tasks=await get_tasks_home(session, actor=actor, now=now),
        manager=manager,
    )
