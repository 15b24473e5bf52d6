from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.managers import list_manager_ids
from shiftmark.errors import ForbiddenError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.records import find_replayed_record, get_record
from shiftmark.shift_reviews.emails import build_late_report_email
from shiftmark.shift_reviews.errors import (
    CorrectionOverlapError,
    CorrectionRequestChangedError,
    OwnShiftReviewError,
    ShiftAlreadyReviewedError,
    ShiftNotLateError,
)
from shiftmark.shift_reviews.models import LateReport, ShiftReviewAction, ShiftReviewEntry
from shiftmark.shift_reviews.queries import can_decide_shift, find_pending_request, list_entries
from shiftmark.shift_reviews.rules import (
    CorrectedTimes,
    apply_corrected_times,
    resolve_corrected_times,
    validate_corrected_times,
)
from shiftmark.shift_reviews.schemas import (
    ShiftApproval,
    ShiftCorrectionCreate,
    ShiftCorrectionDecline,
    ShiftReviewEntryDetail,
)
from shiftmark.shifts.models import Shift

NOTIFICATION_KINDS = {
    ShiftReviewAction.CORRECTION_REQUESTED: NotificationKind.CORRECTION_REQUESTED,
    ShiftReviewAction.CORRECTION_DECLINED: NotificationKind.CORRECTION_DECLINED,
    ShiftReviewAction.CORRECTED: NotificationKind.SHIFT_CORRECTED,
}


async def _lock_decidable_shift(session: AsyncSession, *, actor: Actor, shift_id: UUID) -> Shift:
    shift = await get_record(session, Shift, shift_id, actor=actor, lock=True)
    if not await can_decide_shift(session, actor=actor, shift=shift):
        raise OwnShiftReviewError
    return shift


async def _get_seen_request(
    session: AsyncSession, *, shift: Shift, request_id: UUID | None
) -> ShiftReviewEntryDetail | None:
    """Returns the pending correction request, provided that it is the one the manager saw."""
    if not shift.needs_review:
        raise ShiftAlreadyReviewedError(shift_id=str(shift.id))
    request = find_pending_request(shift, await list_entries(session, shift=shift))
    if request_id != (request.id if request else None):
        raise CorrectionRequestChangedError(shift_id=str(shift.id))
    return request


async def _validate_correction(
    session: AsyncSession, *, shift: Shift, times: CorrectedTimes, now: datetime
) -> None:
    validate_corrected_times(shift, times, now=now)
    overlapping_id = await session.scalar(
        select(Shift.id).where(
            Shift.employee_id == shift.employee_id,
            Shift.id != shift.id,
            Shift.clock_in_at < (times.clock_out_at or shift.clock_out_at or now),
            # The form has whole minutes, so the seconds of a neighbor's clock-out do not count.
            func.date_trunc("minute", func.coalesce(Shift.clock_out_at, now)) > times.clock_in_at,
        )
    )
    if overlapping_id:
        raise CorrectionOverlapError(shift_id=str(overlapping_id))


async def _record_entry(
    session: AsyncSession, entry: ShiftReviewEntry, *, actor: Actor, shift: Shift, now: datetime
) -> None:
    """A request flags the shift and notifies the managers. Any other entry ends the review."""
    entry.company_id, entry.shift_id = shift.company_id, shift.id
    entry.created_by, entry.created_at = actor.employee_id, now
    session.add(entry)
    is_request = entry.action is ShiftReviewAction.CORRECTION_REQUESTED
    shift.needs_review = shift.correction_requested = is_request
    await publish_change(
        session, Collection.SHIFTS, company_id=shift.company_id, employee_ids=[shift.employee_id]
    )
    if kind := NOTIFICATION_KINDS.get(entry.action):
        recipient_ids = (
            await list_manager_ids(session, company_id=shift.company_id)
            if is_request
            else {shift.employee_id}
        )
        await send_notification(
            session,
            kind,
            company_id=shift.company_id,
            recipient_ids=recipient_ids - {actor.employee_id},
            now=now,
            record_id=shift.id,
            at=shift.planned_start,
            params={"personName": actor.full_name},
        )


async def request_correction(
    session: AsyncSession,
    *,
    actor: Actor,
    shift_id: UUID,
    body: ShiftCorrectionCreate,
    now: datetime,
) -> None:
    if await find_replayed_record(session, ShiftReviewEntry, body.id, actor=actor):
        return
    shift = await get_record(session, Shift, shift_id, actor=actor, lock=True)
    if shift.employee_id != actor.employee_id:
        raise ForbiddenError
    times = resolve_corrected_times(shift, body, actor.time_zone)
    await _validate_correction(session, shift=shift, times=times, now=now)
    entry = ShiftReviewEntry(
        id=body.id,
        action=ShiftReviewAction.CORRECTION_REQUESTED,
        reason=body.reason,
        **asdict(times),
    )
    await _record_entry(session, entry, actor=actor, shift=shift, now=now)


async def correct_shift(
    session: AsyncSession,
    *,
    actor: Actor,
    shift_id: UUID,
    body: ShiftCorrectionCreate,
    now: datetime,
) -> None:
    if await find_replayed_record(session, ShiftReviewEntry, body.id, actor=actor):
        return
    shift = await _lock_decidable_shift(session, actor=actor, shift_id=shift_id)
    times = resolve_corrected_times(shift, body, actor.time_zone)
    await _validate_correction(session, shift=shift, times=times, now=now)
    apply_corrected_times(shift, times)
    entry = ShiftReviewEntry(
        id=body.id, action=ShiftReviewAction.CORRECTED, reason=body.reason, **asdict(times)
    )
    await _record_entry(session, entry, actor=actor, shift=shift, now=now)


async def approve_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, body: ShiftApproval, now: datetime
) -> None:
    shift = await _lock_decidable_shift(session, actor=actor, shift_id=shift_id)
    request = await _get_seen_request(session, shift=shift, request_id=body.request_id)
    if request and request.clock_in_at:
        times = CorrectedTimes(request.clock_in_at, request.clock_out_at, request.break_minutes)
        await _validate_correction(session, shift=shift, times=times, now=now)
        apply_corrected_times(shift, times)
        entry = ShiftReviewEntry(id=uuid4(), action=ShiftReviewAction.CORRECTED, **asdict(times))
    else:
        entry = ShiftReviewEntry(id=uuid4(), action=ShiftReviewAction.APPROVED)
    await _record_entry(session, entry, actor=actor, shift=shift, now=now)


async def decline_correction(
    session: AsyncSession,
    *,
    actor: Actor,
    shift_id: UUID,
    body: ShiftCorrectionDecline,
    now: datetime,
) -> None:
    shift = await _lock_decidable_shift(session, actor=actor, shift_id=shift_id)
    await _get_seen_request(session, shift=shift, request_id=body.request_id)
    entry = ShiftReviewEntry(
        id=uuid4(), action=ShiftReviewAction.CORRECTION_DECLINED, reason=body.reason
    )
    await _record_entry(session, entry, actor=actor, shift=shift, now=now)


async def send_late_report(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, now: datetime
) -> None:
    shift = await _lock_decidable_shift(session, actor=actor, shift_id=shift_id)
    if not shift.late or shift.clock_in_at is None:
        raise ShiftNotLateError(shift_id=str(shift_id))
    report = LateReport(
        id=uuid4(),
        company_id=shift.company_id,
        shift_id=shift.id,
        minutes_late=(shift.clock_in_at - shift.planned_start) // timedelta(minutes=1),
        clock_in_at=shift.clock_in_at,
        sent_by=actor.employee_id,
        sent_at=now,
    )
    session.add(report)
    await publish_change(
        session, Collection.SHIFTS, company_id=shift.company_id, employee_ids=[shift.employee_id]
    )
    await send_notification(
        session,
        NotificationKind.LATE_REPORT,
        company_id=shift.company_id,
        recipient_ids=[shift.employee_id],
        now=now,
        record_id=shift.id,
        at=shift.planned_start,
        params={"minutesLate": report.minutes_late},
        email=build_late_report_email(report, shift, sender=actor),
    )
