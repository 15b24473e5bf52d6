from shiftmark.errors import RuleError


class BatchTooLargeError(RuleError):
    code = "batch_too_large"
    template = "shift_count={shift_count} exceeds limit={limit}"


class RepeatPeriodError(RuleError):
    code = "repeat_period"
    template = "day_count={day_count} from first_date to last_date is not between 1 and {limit}"
    field = "lastDate"
