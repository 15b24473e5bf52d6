from shiftmark.errors import ConflictError, RuleError


class ShiftOverlapError(ConflictError):
    code = "shift_overlap"
    template = "The employee has another shift between planned_start and planned_end"
    field = "startTime"
    constraint = "ex_shifts_no_overlap"


class ShiftDurationError(RuleError):
    code = "shift_duration"
    template = "duration_minutes={duration_minutes} is not between 1 and 1440"
    field = "endTime"


class ShiftAfterExitError(RuleError):
    code = "shift_after_exit"
    template = "The shift follows the employee's scheduled exit, which has date={date}"
    field = "date"


class ShiftAlreadyStartedError(ConflictError):
    code = "shift_already_started"
    template = "shift_id={shift_id} has a clock-in"


class CorrectionPendingError(ConflictError):
    code = "correction_pending"
    template = "shift_id={shift_id} has an undecided correction request"
