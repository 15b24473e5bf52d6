from shiftmark.accidents.home import AccidentsHome
from shiftmark.announcements.home import AnnouncementsHome
from shiftmark.auth.schemas import Account
from shiftmark.patrols.home import PatrolsHome
from shiftmark.requests.home import RequestsHome
from shiftmark.schemas import ResponseModel
from shiftmark.shift_reviews.home import ShiftReviewsHome
from shiftmark.shifts.schemas import ShiftDetail, ShiftSummary
from shiftmark.tasks.home import TasksHome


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
    accidents: AccidentsHome
    shift_reviews: ShiftReviewsHome


class Home(ResponseModel):
    account: Account
    shifts: list[ShiftDetail]
    unread_notification_count: int
    announcements: AnnouncementsHome
    patrols: PatrolsHome
    requests: RequestsHome
    tasks: TasksHome
    manager: ManagerOverview | None
