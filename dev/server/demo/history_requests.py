"""A year of approved leave and overtime, built as the rows that the request services write."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random
from typing import Any

from demo.companies import TIME_ZONE
from demo.people import PEOPLE_BY_NAME, Person
from shiftmark.clock import convert_to_utc
from shiftmark.database import Base
from shiftmark.leave.models import AbsenceDate, AbsenceKind, AbsenceState, LeaveType
from shiftmark.requests.models import (
    OvertimeType,
    RequestAction,
    RequestEvent,
    RequestStatus,
    StaffRequest,
)
from shiftmark.workflows.models import RequestType

# The chance that a week is taken as annual leave, from January to December.
LEAVE_PROBABILITIES = (0.04, 0.04, 0.05, 0.08, 0.07, 0.12, 0.22, 0.26, 0.08, 0.06, 0.03, 0.14)
SICKNESS_PROBABILITY = 0.04
OVERTIME_PROBABILITY = 0.2
DECISION_DELAY = timedelta(hours=2)
SATURDAY = 6


@dataclass
class RequestHistory:
    """Collects one person's requests, a week at a time."""

    person: Person
    random: Random
    # The annual leave that may still be taken, by year.
    available_days: dict[int, Decimal]
    requests: list[StaffRequest] = field(default_factory=list)
    dependent_rows: list[Base] = field(default_factory=list)
    leave_dates: set[date] = field(default_factory=set)

    def _add_request(self, created_at: datetime, **columns: Any) -> StaffRequest:
        person, company = self.person, self.person.company
        is_founder = person.full_name == company.founder_name
        approver = PEOPLE_BY_NAME["Priya Nair" if is_founder else company.founder_name]
        request = StaffRequest(
            id=company.derive_id("past request", person.full_name, len(self.requests)),
            company_id=company.id,
            created_by=person.id,
            created_at=created_at,
            updated_at=created_at + DECISION_DELAY,
            employee_id=person.id,
            status=RequestStatus.APPROVED,
            step_index=1,
            step_count=1,
            step_department_ids=[],
            step_title_ids=[],
            **columns,
        )
        self.requests.append(request)
        self.dependent_rows.append(
            RequestEvent(
                id=company.derive_id(request.id, "approval"),
                company_id=company.id,
                request_id=request.id,
                step_index=0,
                action=RequestAction.APPROVED,
                actor_id=approver.id,
                at=request.updated_at,
            )
        )
        return request

    def add_leave(self, dates: list[date], leave_type: LeaveType) -> None:
        notice = timedelta(days=21 if leave_type is LeaveType.ANNUAL else 0)
        request = self._add_request(
            convert_to_utc(dates[0] - notice, time(7, 30), TIME_ZONE),
            type=RequestType.LEAVE,
            leave_type=leave_type,
            start_date=dates[0],
            end_date=dates[-1],
            leave_days=len(dates),
        )
        self.leave_dates.update(dates)
        self.dependent_rows += [
            AbsenceDate(
                request_id=request.id,
                date=day,
                company_id=request.company_id,
                employee_id=request.employee_id,
                kind=AbsenceKind(leave_type),
                state=AbsenceState.APPROVED,
                fraction=1,
            )
            for day in dates
        ]

    def maybe_add_leave(self, working_dates: list[date]) -> None:
        year, month = working_dates[0].year, working_dates[0].month
        dates = [day for day in working_dates if day.year == year]
        if self.random.random() < LEAVE_PROBABILITIES[month - 1]:
            if len(dates) <= self.available_days[year]:
                self.available_days[year] -= len(dates)
                self.add_leave(dates, LeaveType.ANNUAL)
        elif self.random.random() < SICKNESS_PROBABILITY:
            self.add_leave(dates[: self.random.randint(1, 3)], LeaveType.SICK)

    def maybe_add_overtime(self, shift_end: datetime) -> None:
        if self.random.random() >= OVERTIME_PROBABILITY:
            return
        local_start = shift_end.astimezone(TIME_ZONE)
        minutes = self.random.choice([60, 90, 120, 180])
        if local_start.isoweekday() >= SATURDAY:
            overtime_type = OvertimeType.WEEKEND
        else:
            overtime_type = OvertimeType.NIGHT if local_start.hour >= 22 else OvertimeType.WEEKDAY
        overtime_end = shift_end + timedelta(minutes=minutes)
        self._add_request(
            overtime_end,
            type=RequestType.OVERTIME,
            overtime_type=overtime_type,
            start_date=local_start.date(),
            overtime_start=shift_end,
            overtime_end=overtime_end,
            overtime_minutes=minutes,
        )
