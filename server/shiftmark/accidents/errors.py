from shiftmark.errors import RuleError


class AccidentInFutureError(RuleError):
    code = "accident_in_future"
    template = "occurred_at={occurred_at} is after the server's time"
    field = "time"
