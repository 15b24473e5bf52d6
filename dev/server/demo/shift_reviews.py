"""Gives a few recent shifts each kind of flag, and approves the older flagged ones."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY
from demo.people import PEOPLE_BY_NAME
from demo.punches import add_punches, generate_punch_times
from demo.records import derive_id, insert_missing, is_seeded
from shiftmark.punches.closing import close_shift
from shiftmark.punches.models import PunchKind
from shiftmark.shift_reviews.models import LateReport, ShiftReviewAction, ShiftReviewEntry
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import OPEN_SHIFT_TIMEOUT

REVIEW_PERIOD = timedelta(days=4)
MINUTES_LATE = 24
ONE_HOUR = timedelta(hours=1)


async def _work_offline(session: AsyncSession, shift: Shift) -> None:
    received_at = shift.planned_end + ONE_HOUR
    await add_punches(session, shift, generate_punch_times(shift), received_at=received_at)


async def _forget_clock_out(session: AsyncSession, shift: Shift) -> None:
    punches = await add_punches(session, shift, generate_punch_times(shift)[:-1])
    close_shift(shift, punches, not_after=shift.planned_end)


async def _request_correction(session: AsyncSession, shift: Shift) -> None:
    shift.status = ShiftStatus.MISSED
    shift.needs_review = shift.correction_requested = True
    session.add(
        ShiftReviewEntry(
            id=derive_id(shift.id, "request"),
            company_id=shift.company_id,
            created_by=shift.employee_id,
            created_at=shift.planned_end + ONE_HOUR,
            shift_id=shift.id,
            action=ShiftReviewAction.CORRECTION_REQUESTED,
            reason="My phone died on the way in. Katarzyna signed me in at the gate.",
            clock_in_at=shift.planned_start,
            clock_out_at=shift.planned_end,
            break_minutes=30,
        )
    )


async def _arrive_late_with_report(session: AsyncSession, shift: Shift) -> None:
    clock_in_at = shift.planned_start + timedelta(minutes=MINUTES_LATE)
    await add_punches(
        session, shift, [(PunchKind.IN, clock_in_at), *generate_punch_times(shift)[1:]]
    )
    session.add(
        LateReport(
            id=derive_id(shift.id, "late report"),
            company_id=shift.company_id,
            shift_id=shift.id,
            minutes_late=MINUTES_LATE,
            clock_in_at=clock_in_at,
            sent_by=PEOPLE_BY_NAME[MAIN_COMPANY.founder_name].id,
            sent_at=clock_in_at + ONE_HOUR,
        )
    )


SCENARIOS = {
    "Linh Nguyen": _work_offline,
    "Mateo García": _forget_clock_out,
    "Jonas Silva": _request_correction,
    "Omar Haddad": _arrive_late_with_report,
}


async def seed_flagged_shifts(session: AsyncSession, now: datetime) -> None:
    """Takes each person's latest past shift, if it has no punches yet."""
    for full_name, apply_scenario in SCENARIOS.items():
        shift = await session.scalar(
            select(Shift)
            .where(
                Shift.employee_id == PEOPLE_BY_NAME[full_name].id,
                Shift.planned_end <= now - OPEN_SHIFT_TIMEOUT,
            )
            .order_by(Shift.planned_end.desc())
            .limit(1)
        )
        if shift and is_seeded(shift) and shift.status is ShiftStatus.PLANNED:
            # The employee can have an active shift, so the database must not see this one active.
            with session.no_autoflush:
                await apply_scenario(session, shift)


async def seed_shift_reviews(session: AsyncSession, now: datetime) -> None:
    shifts = await session.scalars(
        select(Shift).where(
            Shift.company_id == MAIN_COMPANY.id,
            Shift.needs_review,
            ~Shift.correction_requested,
            ~Shift.auto_closed,
            Shift.planned_end < now - REVIEW_PERIOD,
        )
    )
    entries = []
    for shift in filter(is_seeded, shifts):
        shift.needs_review = False
        entries.append(
            ShiftReviewEntry(
                **MAIN_COMPANY.build_author_fields(shift.planned_end + ONE_HOUR),
                id=derive_id(shift.id, "approval"),
                shift_id=shift.id,
                action=ShiftReviewAction.APPROVED,
            )
        )
    await insert_missing(session, entries)
