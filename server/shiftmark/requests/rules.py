from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftmark.auth.actor import Actor
from shiftmark.clock import convert_to_utc
from shiftmark.errors import ForbiddenError
from shiftmark.requests.errors import OvertimeDurationError
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.requests.payloads import OvertimeInput
from shiftmark.workflows.models import RequestType

MAX_OVERTIME = timedelta(hours=12)
TYPES_RAISED_FOR_STAFF = (RequestType.LEAVE, RequestType.OVERTIME)


def validate_may_raise(actor: Actor, employee_id: UUID, request_type: RequestType) -> None:
    is_for_staff = actor.is_manager and request_type in TYPES_RAISED_FOR_STAFF
    if employee_id != actor.employee_id and not is_for_staff:
        raise ForbiddenError


def compute_overtime_period(
    overtime: OvertimeInput, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    ends_next_day = overtime.end_time < overtime.start_time
    end_date = overtime.date + timedelta(days=1) if ends_next_day else overtime.date
    start = convert_to_utc(overtime.date, overtime.start_time, time_zone)
    end = convert_to_utc(end_date, overtime.end_time, time_zone)
    if not timedelta() < end - start <= MAX_OVERTIME:
        raise OvertimeDurationError(duration_minutes=(end - start) // timedelta(minutes=1))
    return start, end


def is_own_pending_request(request: StaffRequest, actor: Actor) -> bool:
    return request.employee_id == actor.employee_id and request.status is RequestStatus.PENDING


def is_started_leave(request: StaffRequest, today: date) -> bool:
    """Such leave keeps its days used when it is cancelled."""
    return (
        request.type is RequestType.LEAVE
        and request.status is RequestStatus.APPROVED
        and request.start_date <= today
    )
