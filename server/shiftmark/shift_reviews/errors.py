from shiftmark.errors import ConflictError, ForbiddenError, RuleError


class OwnShiftReviewError(ForbiddenError):
    code = "own_shift_review"
    template = "The shift is the caller's own, and the company has another active manager"


class ShiftAlreadyReviewedError(ConflictError):
    code = "shift_already_reviewed"
    template = "shift_id={shift_id} has needs_review=false"


class CorrectionRequestChangedError(ConflictError):
    code = "correction_request_changed"
    template = "request_id is not the pending correction request of shift_id={shift_id}"


class CorrectionInFutureError(RuleError):
    code = "correction_in_future"
    template = "The corrected time at={at} is after the server's time"


class CorrectionEndRequiredError(RuleError):
    code = "correction_end_required"
    template = "end_time is required for a shift that is over and has no clock-in"
    field = "endTime"


class CorrectionTooShortError(RuleError):
    code = "correction_too_short"
    template = "The corrected period is not longer than break_minutes={break_minutes}"


class CorrectionOverlapError(ConflictError):
    code = "correction_overlap"
    template = "The corrected period overlaps the worked time of shift_id={shift_id}"


class ShiftNotLateError(ConflictError):
    code = "shift_not_late"
    template = "shift_id={shift_id} has late=false"


class LateReportAlreadySentError(ConflictError):
    code = "late_report_already_sent"
    template = "The shift has a late report"
    constraint = "uq_late_reports_shift_id"
