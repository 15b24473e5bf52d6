from uuid import UUID

from pydantic import Field

from shiftmark.schemas import Instant, LocalTime, RequestModel, RequiredFreeText, ResponseModel
from shiftmark.shift_reviews.models import ShiftReviewAction


class ShiftCorrectionCreate(RequestModel):
    id: UUID
    start_time: LocalTime
    end_time: LocalTime | None = Field(
        description="Null corrects only the clock-in, and leaves the end and the breaks alone."
    )
    break_minutes: int = Field(default=0, ge=0, le=1440)
    reason: RequiredFreeText


class ShiftApproval(RequestModel):
    request_id: UUID | None = Field(
        description="The pending correction request that the manager saw. Its times are applied."
    )


class ShiftCorrectionDecline(RequestModel):
    request_id: UUID
    reason: RequiredFreeText


class ShiftReviewEntryDetail(ResponseModel):
    id: UUID
    action: ShiftReviewAction
    author_name: str
    created_at: Instant
    reason: str | None
    clock_in_at: Instant | None
    clock_out_at: Instant | None
    break_minutes: int


class LateReportDetail(ResponseModel):
    id: UUID
    shift_id: UUID
    minutes_late: int
    clock_in_at: Instant
    sender_name: str
    sent_at: Instant


class ShiftReview(ResponseModel):
    can_decide: bool
    pending_request: ShiftReviewEntryDetail | None
    entries: list[ShiftReviewEntryDetail]
    late_report: LateReportDetail | None
