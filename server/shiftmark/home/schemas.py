from shiftmark.auth.schemas import Account
from shiftmark.schemas import ResponseModel
from shiftmark.shifts.schemas import ShiftDetail, ShiftSummary


class SetupProgress(ResponseModel):
    has_departments: bool
    has_titles: bool
    has_staff: bool
    has_points: bool
    has_shifts: bool


class ShiftCounts(ResponseModel):
    """Today's shifts, with those that run on from yesterday."""

    total: int
    on_shift: int
    not_in: int
    later: int


class Attendance(ResponseModel):
    counts: ShiftCounts
    not_in_shifts: list[ShiftSummary]
    shifts: list[ShiftSummary]


class ManagerOverview(ResponseModel):
    setup: SetupProgress
    attendance: Attendance


class Home(ResponseModel):
    account: Account
    shifts: list[ShiftDetail]
    manager: ManagerOverview | None
