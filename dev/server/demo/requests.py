"""Workflows, balances and requests. They are made by the real services, at the first start only."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, TIME_ZONE
from demo.people import PEOPLE_BY_NAME
from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.leave.models import LeaveAdjustment
from shiftmark.notifications.models import Notification, QueuedEmail
from shiftmark.requests import decisions, service
from shiftmark.requests.schemas import (
    RequestApproval,
    RequestCancellation,
    RequestCreate,
    RequestRejection,
)
from shiftmark.workflows.models import ApprovalWorkflow, RequestType

Payload = dict[str, Any]

MAYA = "Maya Demir"
LEAD = "Katarzyna Nowak"
MANAGER = "Daniel Okafor"
PAYROLL = "Noah Schneider"
HR = "Priya Nair"
# The lead and the payroll specialist hold a step without being managers.
APPROVERS = {RequestType.LEAVE: (LEAD, MANAGER), RequestType.ADVANCE: (PAYROLL, HR)}
ADJUSTMENTS = [
    ("Lena Fischer", "3", "Carried over from last year"),
    ("Jonas Silva", "1.5", "Carried over from last year"),
    ("Omar Haddad", "-2", "Taken before Shiftmark"),
]
DECISION_DELAY = timedelta(hours=3, minutes=25)


@dataclass(frozen=True)
class DemoRequest:
    requester: str
    payload: Payload
    days_ago: int
    approvers: Sequence[str] = ()
    cover: str | None = None
    # The name of the next approver, and their reason.
    rejection: tuple[str, str] | None = None
    is_cancelled: bool = False


def _build_leave(
    start: date, day_count: int, leave_type: str = "annual", note: str = ""
) -> Payload:
    dates = {"startDate": start, "endDate": start + timedelta(days=day_count - 1)}
    return {"type": "leave", "leaveType": leave_type, "note": note, **dates}


def _build_overtime(day: date, overtime_type: str, start: str, end: str, note: str = "") -> Payload:
    times = {"date": day, "startTime": start, "endTime": end}
    return {"type": "overtime", "overtimeType": overtime_type, "note": note, **times}


def _build_advance(amount: str, reason: str) -> Payload:
    return {"type": "advance", "amount": amount, "reason": reason}


def _build_visit(day: date, clinic_name: str, report_days: int) -> Payload:
    return {"type": "visit", "date": day, "clinicName": clinic_name, "reportDays": report_days}


def _list_past_requests(monday: date) -> list[DemoRequest]:
    """They precede the seeded shifts, and give the reports several months."""
    names = ["Jonas Silva", "Lena Fischer", "Omar Haddad", "Felix Braun", "Kwame Mensah"]
    requests = []
    for index, name in enumerate(names):
        weeks_ago = 4 + index * 6
        start, days_ago = monday - timedelta(weeks=weeks_ago), weeks_ago * 7
        overtime = _build_overtime(start - timedelta(days=2), "weekend", "08:00", f"1{index}:30")
        requests += [
            DemoRequest(name, _build_leave(start, 3 + index % 3), days_ago + 20, (LEAD, MANAGER)),
            DemoRequest(name, overtime, days_ago + 1, [MANAGER]),
        ]
    visit = _build_visit(monday - timedelta(weeks=5), "Praxis am Moritzplatz", 3)
    return [
        *requests,
        DemoRequest("Sofia Rossi", visit, 34, [HR]),
        DemoRequest(MAYA, _build_advance("300", "Deposit for a new flat"), 40, (PAYROLL, HR)),
    ]


def _list_recent_requests(today: date, monday: date) -> list[DemoRequest]:
    """Maya's annual leave is rejected or cancelled, so her 14 days stay untouched."""
    next_monday, later_monday = monday + timedelta(weeks=1), monday + timedelta(weeks=6)
    wedding = _build_leave(next_monday + timedelta(days=2), 3, note="My sister's wedding")
    handover = _build_overtime(monday - timedelta(days=4), "weekday", "17:00", "19:30")
    alarm = _build_overtime(
        monday - timedelta(days=5), "night", "22:00", "01:00", "Alarm at gate 2"
    )
    notice = {
        "type": "resignation",
        "lastWorkingDay": today + timedelta(days=60),
        "reason": "I'm moving to Hamburg with my family.",
    }
    rejection = (LEAD, "Three officers are already away that week.")
    emre_leave = _build_leave(next_monday + timedelta(days=2), 2)
    return [
        DemoRequest("Emre Öztürk", emre_leave, 12, (LEAD, MANAGER), cover="Felix Braun"),
        DemoRequest(MAYA, _build_leave(later_monday, 5), 9, rejection=rejection),
        DemoRequest(MAYA, _build_leave(later_monday, 3, "unpaid"), 7, is_cancelled=True),
        DemoRequest("Lena Fischer", wedding, 3, [LEAD]),
        DemoRequest("Jonas Silva", _build_leave(later_monday, 12, note="Visiting family"), 2),
        DemoRequest("Omar Haddad", _build_advance("450", "Car repair"), 2, [PAYROLL]),
        DemoRequest("Milan Jovanović", notice, 2),
        DemoRequest(MAYA, handover, 1),
        DemoRequest("Kwame Mensah", alarm, 1),
        DemoRequest("Sofia Rossi", _build_visit(today - timedelta(days=1), "Dental Mitte", 0), 1),
    ]


def _build_actor(full_name: str) -> Actor:
    person = PEOPLE_BY_NAME[full_name]
    return Actor(
        auth_session_id=uuid4(),
        employee_id=person.id,
        company_id=person.company.id,
        role=person.role,
        full_name=full_name,
        department_id=person.department_id,
        title_id=person.title_id,
        time_zone=TIME_ZONE,
    )


async def _play_request(
    session: AsyncSession, demo: DemoRequest, *, request_id: UUID, now: datetime
) -> None:
    requester = _build_actor(demo.requester)
    at = now - timedelta(days=demo.days_ago)
    body = RequestCreate.model_validate({"id": request_id, "payload": demo.payload})
    await service.create_request(session, actor=requester, body=body, now=at)

    cover_id = PEOPLE_BY_NAME[demo.cover].id if demo.cover else None
    for step_index, name in enumerate(demo.approvers):
        at += DECISION_DELAY
        approval = RequestApproval.model_validate(
            {"stepIndex": step_index, "coverEmployeeId": cover_id}
        )
        await decisions.approve_request(
            session, actor=_build_actor(name), request_id=request_id, body=approval, now=at
        )
    at += DECISION_DELAY
    if demo.rejection:
        name, reason = demo.rejection
        rejection = RequestRejection.model_validate(
            {"stepIndex": len(demo.approvers), "reason": reason}
        )
        await decisions.reject_request(
            session, actor=_build_actor(name), request_id=request_id, body=rejection, now=at
        )
    if demo.is_cancelled:
        await decisions.cancel_request(
            session, actor=requester, request_id=request_id, body=RequestCancellation(), now=at
        )


def _add_workflows_and_adjustments(session: AsyncSession, now: datetime) -> None:
    for request_type, names in APPROVERS.items():
        session.add(
            ApprovalWorkflow(
                id=MAIN_COMPANY.derive_id("workflow", request_type),
                company_id=MAIN_COMPANY.id,
                type=request_type,
                step_department_ids=[PEOPLE_BY_NAME[name].department_id for name in names],
                step_title_ids=[PEOPLE_BY_NAME[name].title_id for name in names],
            )
        )
    for name, days, reason in ADJUSTMENTS:
        session.add(
            LeaveAdjustment(
                **MAIN_COMPANY.build_author_fields(now - timedelta(days=1)),
                id=MAIN_COMPANY.derive_id("adjustment", name),
                employee_id=PEOPLE_BY_NAME[name].id,
                year=get_local_date(now, TIME_ZONE).year,
                days=Decimal(days),
                reason=reason,
            )
        )


async def seed_requests(session: AsyncSession, now: datetime) -> None:
    has_workflow = exists().where(ApprovalWorkflow.company_id == MAIN_COMPANY.id)
    if await session.scalar(select(has_workflow)):
        return
    _add_workflows_and_adjustments(session, now)

    today = get_local_date(now, TIME_ZONE)
    monday = today - timedelta(days=today.weekday())
    for index, demo in enumerate(
        _list_past_requests(monday) + _list_recent_requests(today, monday)
    ):
        await _play_request(
            session, demo, request_id=MAIN_COMPANY.derive_id("request", index), now=now
        )

    # What the backdated requests sent is history: no e-mail goes out, and older news is read.
    await session.execute(delete(QueuedEmail).where(QueuedEmail.next_attempt_at < now))
    await session.execute(
        update(Notification)
        .where(Notification.created_at < now - timedelta(days=2))
        .values(read_at=now)
    )
