from uuid import UUID

from shiftmark.schemas import Name, RequestModel, ResponseModel


class UnitCreate(RequestModel):
    id: UUID
    name: Name


class UnitPatch(RequestModel):
    name: Name


class UnitSummary(ResponseModel):
    """A department or a title."""

    id: UUID
    name: str
    employee_count: int
