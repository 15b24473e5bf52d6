from shiftmark.errors import ConflictError, RuleError


class LeaveRangeError(RuleError):
    code = "leave_range"
    template = "end_date is not within max_days={max_days} days from start_date"
    field = "endDate"


class HalfDayRangeError(RuleError):
    code = "half_day_range"
    template = "half_day requires start_date to equal end_date"
    field = "endDate"


class NoWorkingDaysError(RuleError):
    code = "no_working_days"
    template = "No working day is between start_date and end_date"
    field = "startDate"


class LeaveOverlapError(ConflictError):
    code = "leave_overlap"
    template = "Pending or approved leave already charges date={date}"
    field = "startDate"


class InsufficientBalanceError(RuleError):
    code = "insufficient_balance"
    # `count` selects the plural form of the app's text.
    template = "requested_days={requested_days} exceeds remaining_days={count} for year={year}"
    field = "endDate"


class CoverIsRequesterError(RuleError):
    code = "cover_is_requester"
    template = "cover_employee_id equals the request's employee_id"


class CoverAwayError(ConflictError):
    code = "cover_away"
    template = "The cover with full_name={full_name} is away on a date of the leave"
