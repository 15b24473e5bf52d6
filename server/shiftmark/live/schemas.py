from enum import StrEnum

from shiftmark.schemas import RequestModel, ResponseModel


class Collection(StrEnum):
    """A group of records that the app refetches together."""

    ACCOUNT = "account"
    DEPARTMENTS = "departments"
    EMPLOYEES = "employees"
    POINTS = "points"
    SHIFTS = "shifts"
    TITLES = "titles"


class LiveAuthentication(RequestModel):
    """The client's first and only message."""

    token: str


class LiveMessage(ResponseModel):
    """Names the collections that changed. An empty list is the greeting and the heartbeat."""

    collections: list[Collection]
