from shiftmark.errors import RuleError


class ReturnedBeforeGivenError(RuleError):
    code = "returned_before_given"
    template = "returned_at={returned_at} precedes given_at={given_at}"
    field = "returnedAt"
