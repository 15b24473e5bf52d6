from shiftmark.errors import ConflictError, RuleError


class RequestAlreadyDecidedError(ConflictError):
    code = "request_already_decided"
    template = "step_index={step_index} was decided by full_name={full_name}"


class RequestCancelledError(ConflictError):
    code = "request_cancelled"
    template = "request_id={request_id} has status=cancelled"


class RequestNotPendingError(ConflictError):
    code = "request_not_pending"
    template = "Only a manager can cancel a request with status={status}"


class OvertimeDurationError(RuleError):
    code = "overtime_duration"
    template = "duration_minutes={duration_minutes} is not between 1 and 720"
    field = "endTime"


class OvertimeOverlapError(ConflictError):
    code = "overtime_overlap"
    template = "The employee has other overtime between start_time and end_time"
    field = "startTime"
    constraint = "ex_requests_no_overtime_overlap"


class ResignationDateError(RuleError):
    code = "resignation_date"
    template = "last_working_day={last_working_day} is in the past"
    field = "lastWorkingDay"


class AlreadyResigningError(ConflictError):
    code = "already_resigning"
    template = "The employee has a pending resignation or a scheduled exit"
