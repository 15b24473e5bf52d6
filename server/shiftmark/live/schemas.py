from enum import StrEnum

from shiftmark.schemas import RequestModel, ResponseModel


class Collection(StrEnum):
    """A group of records that the app refetches together."""

    ACCIDENTS = "accidents"
    ACCOUNT = "account"
    ANNOUNCEMENTS = "announcements"
    ASSETS = "assets"
    COMPANY = "company"
    DEPARTMENTS = "departments"
    EMPLOYEES = "employees"
    HOLIDAYS = "holidays"
    INSPECTION_PLANS = "inspection_plans"
    INSPECTIONS = "inspections"
    LEAVE_BALANCES = "leave_balances"
    NOTIFICATIONS = "notifications"
    PATROL_ROUTES = "patrol_routes"
    PATROL_RUNS = "patrol_runs"
    POINTS = "points"
    REQUESTS = "requests"
    SHIFTS = "shifts"
    TASKS = "tasks"
    TITLES = "titles"
    WORKFLOWS = "workflows"


class LiveAuthentication(RequestModel):
    """The client's first message."""

    token: str


class LiveMessage(ResponseModel):
    """Names the collections that changed. An empty list is the greeting and the heartbeat."""

    collections: list[Collection]
