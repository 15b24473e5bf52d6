from shiftmark.errors import ApiError, RuleError


class TooManyCodesError(ApiError):
    status = 429
    code = "too_many_codes"
    template = "The limit of {limit} unused codes in window_hours={window_hours} is reached"


class MailUnavailableError(ApiError):
    status = 503
    code = "mail_unavailable"
    template = "The SMTP server did not accept the sign-in code"


class WrongCodeError(RuleError):
    code = "wrong_code"
    template = "The code does not match; remaining_attempts={remaining_attempts}"
    field = "code"


class CodeExpiredError(RuleError):
    code = "code_expired"
    template = "The address has no code that is unused, unexpired and has attempts left"
    field = "code"


class UnknownEmailError(ApiError):
    status = 404
    code = "unknown_email"
    template = "Ask your manager to add you."


class EmployeeExitedError(ApiError):
    status = 403
    code = "employee_exited"
    template = "The employee has status=exited"
